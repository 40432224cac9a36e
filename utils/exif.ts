import type { LocalDate } from '@/types/dates';

import { isLocalDate } from './dates';

/** `DateTime` is left out: it is the time of the file's last edit. */
const CAPTURE_TAGS = ['DateTimeOriginal', 'DateTimeDigitized'];

/** EXIF holds the camera's wall-clock time as `YYYY:MM:DD HH:MM:SS`, so no time zone applies to it. */
export function getCaptureDate(exif: Record<string, unknown> | null | undefined): LocalDate | undefined {
  return CAPTURE_TAGS.map((tag) => String(exif?.[tag]).slice(0, 10).replaceAll(':', '-')).find(isLocalDate);
}
