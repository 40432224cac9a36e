// OWNER: events
import type { ReactNode } from 'react';

import type { MonthDay } from '@/types/dates';

export function WorldEventsSection(_props: { monthDay: MonthDay }): ReactNode {
  return null;
}
