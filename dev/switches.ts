import AsyncStorage from '@react-native-async-storage/async-storage';

import { isLocalDate } from '@/utils/dates';

const STORAGE_KEY = 'development/switches';

/** Each switch with its values. The first value is the default. */
export const SWITCH_OPTIONS = {
  journal: ['sample', 'empty', 'large'],
  /** The memory count of the `large` journal. The default is one for every day of ten years. */
  largeSize: ['3653', '100', '10000', '100000'],
  /** The text size in the browser, from the next reload. A phone uses its own setting. */
  fontScale: ['1', '1.3', '2'],
  onboarding: ['show', 'skip'],
  premium: ['none', 'weekly', 'yearly', 'lifetime', 'lapsed'],
  offers: ['available', 'slow', 'failed', 'unavailable'],
  purchase: ['succeed', 'slow', 'cancel', 'fail'],
  offline: ['false', 'true'],
  music: ['available', 'slow', 'failed', 'denied', 'none'],
  location: ['granted', 'denied', 'timeout'],
  camera: ['granted', 'denied'],
  notifications: ['granted', 'denied'],
  calendar: ['granted', 'slow', 'denied', 'cloudOnly'],
  authentication: ['succeed', 'cancel', 'fail', 'unavailable'],
  share: ['none', 'text', 'link', 'song', 'images', 'tooManyImages', 'tooLong', 'unsupported'],
  storage: ['available', 'slow', 'pending', 'full', 'failing', 'unopenable'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;

/** `today` is a `YYYY-MM-DD` date, or empty for the real one. */
export type Switches = { [Name in SwitchName]: (typeof SWITCH_OPTIONS)[Name][number] } & {
  today: string;
  isResetPending: boolean;
};

export const DEFAULT_SWITCHES = {
  ...Object.fromEntries(Object.entries(SWITCH_OPTIONS).map(([name, values]) => [name, values[0]])),
  today: '',
  isResetPending: false,
} as Switches;

let switches = DEFAULT_SWITCHES;

/** Stand-ins call this on each use, so a change applies at once. */
export function getSwitch<Name extends keyof Switches>(name: Name): Switches[Name] {
  return switches[name];
}

export function setSwitches(changes: Partial<Switches>): Promise<void> {
  switches = { ...switches, ...changes };
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(switches));
}

export async function loadSwitches(): Promise<void> {
  switches = { ...DEFAULT_SWITCHES, ...JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') };
}

/** Returns the switches that `query` sets to a valid value. */
export function parseSwitches(query: URLSearchParams): Partial<Switches> {
  const options: Record<string, readonly string[] | undefined> = SWITCH_OPTIONS;
  return Object.fromEntries(
    [...query].filter(([name, value]) =>
      name === 'today' ? value === '' || isLocalDate(value) : options[name]?.includes(value),
    ),
  );
}
