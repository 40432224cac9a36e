import i18next from 'i18next';

import type { LocalDate, Timestamp } from '@/types/dates';
import type { MemorySummary } from '@/types/journal';
import type { Entitlement } from '@/types/premium';
import type { WidgetEntry, WidgetMessageKind, WidgetTile } from '@/types/widgets';

import { isAnniversary } from './anniversaries';
import { addDays, getLocalDate, getMonthDay, LEAP_DAY } from './dates';
import { buildMemoryLink, DEEP_LINK_PREFIX } from './deepLinks';
import { getStartOfDay } from './localTime';
import { getMemoryTitle, getYearsAgoLabel } from './memoryLabels';
import { getAccessEnd, hasPremiumAccess } from './premiumAccess';
import { truncateText } from './text';

/** Today and the next 14 days. */
export const WIDGET_DAY_COUNT = 15;

/** More than the medium widget can show. */
const MAX_TEXT_LENGTH = 140;

interface WidgetInput {
  /** One memory for each day, starting today. Empty if the journal has none to show. */
  memories: MemorySummary[];
  entitlement: Entitlement;
  isAppLockEnabled: boolean;
  now: Timestamp;
  timeZone: string;
}

function toWidgetText(text: string): string {
  return truncateText(text.replace(/\s+/g, ' '), MAX_TEXT_LENGTH);
}

export function buildMessageTile(kind: WidgetMessageKind): WidgetTile {
  const t = i18next.getFixedT(null, 'widgets');
  const link = `${DEEP_LINK_PREFIX}${kind === 'locked' ? 'paywall' : ''}`;
  return {
    kind,
    title: t(`tiles.${kind}.title`),
    detail: t(`tiles.${kind}.detail`),
    badge: '',
    link,
    photo: null,
  };
}

/** Returns the tile that shows `memory` on `date`. */
export function buildMemoryTile(memory: MemorySummary, date: LocalDate): WidgetTile {
  const t = i18next.getFixedT(null, 'memory');
  const title = getMemoryTitle(memory, t);
  // An untitled memory's first line is already its title.
  const note = memory.title ? memory.excerpt : memory.excerpt.trim().slice(title.length);
  const isMovedLeapDay =
    getMonthDay(memory.date) === LEAP_DAY &&
    getMonthDay(date) !== LEAP_DAY &&
    isAnniversary(memory.date, date);
  const age = getYearsAgoLabel(memory.date, date, t);
  return {
    kind: 'memory',
    title: toWidgetText(title),
    detail: toWidgetText(note),
    badge: isMovedLeapDay ? `${age} · ${t('leapDay')}` : age,
    link: buildMemoryLink(memory.id),
    photo: memory.photos[0] ?? null,
  };
}

/** Returns the timeline of both platforms' widgets: a tile for each local day, and the lock tile from expiry. */
export function buildWidgetEntries(input: WidgetInput): WidgetEntry[] {
  const { memories, entitlement, isAppLockEnabled, now, timeZone } = input;
  const today = getLocalDate(now, timeZone);

  function buildTiles(): WidgetTile[] {
    if (isAppLockEnabled) return [buildMessageTile('private')];
    if (memories.length === 0) return [buildMessageTile('empty')];
    const memoryTiles = memories.map((memory, index) => buildMemoryTile(memory, addDays(today, index)));
    return [...memoryTiles, buildMessageTile('outdated')];
  }

  const lockTile = buildMessageTile('locked');
  if (!hasPremiumAccess(entitlement, now))
    return [{ startsAt: getStartOfDay(today, timeZone), tile: lockTile }];

  const entries = buildTiles().map((tile, index) => ({
    startsAt: getStartOfDay(addDays(today, index), timeZone),
    tile,
  }));
  const accessEnd = getAccessEnd(entitlement);
  if (accessEnd === null) return entries;
  return [...entries.filter((entry) => entry.startsAt < accessEnd), { startsAt: accessEnd, tile: lockTile }];
}

/** Returns the tile that `entries` show at `now`. */
export function getCurrentTile(entries: WidgetEntry[], now: Timestamp): WidgetTile {
  const startedEntries = entries.filter((entry) => entry.startsAt <= now);
  // After a flight west, the first entry can start in the future.
  return (startedEntries.at(-1) ?? entries[0])?.tile ?? buildMessageTile('outdated');
}
