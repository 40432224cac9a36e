import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useToday';
import { getYear } from '@/utils/dates';
import {
  DECORATIVE_MEMORY_COUNT,
  DECORATIVE_MONTH_DAY,
  buildDecorativeDateCounts,
} from '@/utils/dial/decorativePattern';

import { StaticDial } from './StaticDial';

/** An illustration of the dial, `size` points wide, with a made-up pattern of dots. */
export function DecorativeDial({ size }: { size: number }): ReactNode {
  const { t } = useTranslation('wheel');
  const year = getYear(useToday());
  const dateCounts = useMemo(() => buildDecorativeDateCounts(year), [year]);
  return (
    <StaticDial
      size={size}
      dateCounts={dateCounts}
      monthDay={DECORATIVE_MONTH_DAY}
      caption={t('memoryCount', { count: DECORATIVE_MEMORY_COUNT })}
    />
  );
}
