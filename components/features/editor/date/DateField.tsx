import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import { capDate } from '@/utils/calendarGrid';
import { getYear, parseDate } from '@/utils/dates';

import { useSheetVisibility } from '../useSheetVisibility';
import { DayGrid, MonthGrid, YearGrid } from './DateGrids';

type DatePart = 'year' | 'month' | 'day';

interface DateFieldProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** The date chip and its sheet. Each choice applies at once and leads from year to month to day. */
export function DateField({ date, onChange }: DateFieldProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const today = useToday();
  const { formatCompactDate, formatDate, formatWeekday, monthNames } = useDateFormatter();
  const { isVisible, openSheet, closeSheet } = useSheetVisibility();
  const [part, setPart] = useState<DatePart>('day');
  const parsedDate = parseDate(date);

  function openAtDays(): void {
    setPart('day');
    openSheet();
  }

  function selectPart(newDate: LocalDate, nextPart: DatePart): void {
    onChange(capDate(newDate, today));
    setPart(nextPart);
  }

  function selectDate(newDate: LocalDate): void {
    onChange(newDate);
    closeSheet();
  }

  const gridProps = { date, latestDate: today };
  return (
    <>
      <Chip
        icon="calendar"
        label={formatCompactDate(date)}
        aria-label={t('date.value', { date: formatDate(date) })}
        onPress={openAtDays}
      />
      <Sheet
        isVisible={isVisible}
        onClose={closeSheet}
        title={t('date.title')}
        subtitle={`${formatWeekday(date)} · ${formatDate(date)}`}
        footer={
          <View style={styles.footer}>
            <Button
              variant="secondary"
              label={t('date.today')}
              onPress={() => selectDate(today)}
              style={styles.button}
            />
            <Button label={t('common:actions.done')} onPress={closeSheet} style={styles.button} />
          </View>
        }
      >
        <SegmentedControl
          label={t('date.parts')}
          options={[
            { value: 'year', label: String(getYear(date)) },
            { value: 'month', label: monthNames[parsedDate.month()]! },
            { value: 'day', label: String(parsedDate.date()) },
          ]}
          value={part}
          onChange={setPart}
        />
        {part === 'year' && <YearGrid {...gridProps} onSelect={(newDate) => selectPart(newDate, 'month')} />}
        {part === 'month' && <MonthGrid {...gridProps} onSelect={(newDate) => selectPart(newDate, 'day')} />}
        {part === 'day' && <DayGrid {...gridProps} onSelect={selectDate} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
