import type { LocalDate } from '@/types/dates';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  date: LocalDate;
  /** Local `HH:mm`. */
  time: string;
  /** The IANA zone of `date` and `time`, for a system that schedules only absolute times. */
  timeZone: string;
}

export interface Notifications {
  /** Creates or renames the Android channel. Android 13 shows no permission prompt before a channel exists. */
  registerChannel(name: string): Promise<void>;
  /** Never prompts. False also when the user has turned off the Android channel. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and returns what `hasPermission` would. */
  requestPermission(): Promise<boolean>;
  getScheduledIds(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /**
   * Reports the id of each notification that the user opens, starting with one that launched the app. The system
   * can report an id more than once. Returns the function that unsubscribes.
   */
  subscribe(listener: (id: string) => void): () => void;
}
