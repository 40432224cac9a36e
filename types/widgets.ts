import type { Timestamp } from './dates';
import type { Photo } from './journal';

/** `locked`: no Premium. `private`: the app lock is on. `outdated`: the entries have run out. */
export type WidgetMessageKind = 'locked' | 'private' | 'empty' | 'outdated';

/** What a widget shows. Only a `memory` tile holds journal data. */
export interface WidgetTile {
  kind: 'memory' | WidgetMessageKind;
  title: string;
  detail: string;
  /** Empty on a message tile. */
  badge: string;
  /** The deep link that a tap opens. */
  link: string;
  photo: Photo | null;
}

export interface WidgetEntry {
  /** The tile shows from this time until the next entry starts. */
  startsAt: Timestamp;
  tile: WidgetTile;
}
