import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useGetDateCountsQuery } from '@/store/api/memoryEndpoints';
import type { LocalDate } from '@/types/dates';
import {
  buildMonthGrid,
  DAYS_PER_WEEK,
  listSelectableYears,
  replaceMonth,
  replaceYear,
} from '@/utils/calendarGrid';
import { splitIntoChunks } from '@/utils/collections';
import { getYear } from '@/utils/dates';

import { DateCell } from './DateCell';

const WEEKDAY_ROW_HEIGHT = 22;
const ROW_HEIGHT = sizes.touchTarget;
/** Fits six weeks. All three grids share it, so the sheet keeps its height. */
const GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + 6 * ROW_HEIGHT;
const YEAR_COLUMN_COUNT = 5;
const MONTH_COLUMN_COUNT = 3;

interface GridProps {
  date: LocalDate;
  latestDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Lays `cells` out in rows of equal columns. A null cell is blank. */
function CellRows({ cells, columnCount }: { cells: ReactNode[]; columnCount: number }): ReactNode {
  return splitIntoChunks(cells, columnCount).map((rowCells, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {rowCells[columnIndex]}
        </View>
      ))}
    </View>
  ));
}

export function YearGrid({ date, latestDate, onSelect }: GridProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const years = listSelectableYears(date, latestDate);
  const selectedRowIndex = Math.floor(years.indexOf(getYear(date)) / YEAR_COLUMN_COUNT);
  const initialOffset = Math.max(selectedRowIndex - 3, 0) * ROW_HEIGHT;
  const cells = years.map((year) => (
    <DateCell
      key={year}
      label={String(year)}
      isSelected={year === getYear(date)}
      isCurrent={year === getYear(latestDate)}
      onPress={() => onSelect(replaceYear(date, year))}
    />
  ));
  return (
    <ScrollView
      ref={scrollView}
      nestedScrollEnabled
      onLayout={() => scrollView.current?.scrollTo({ y: initialOffset, animated: false })}
      style={styles.grid}
    >
      <CellRows cells={cells} columnCount={YEAR_COLUMN_COUNT} />
    </ScrollView>
  );
}

export function MonthGrid({ date, latestDate, onSelect }: GridProps): ReactNode {
  const { monthNames } = useDateFormatter();
  const latestYearMonth = latestDate.slice(0, 7);
  const cells = monthNames.map((monthName, monthIndex) => {
    const monthDate = replaceMonth(date, monthIndex);
    return (
      <DateCell
        key={monthName}
        label={monthName}
        isSelected={monthDate === date}
        isCurrent={monthDate.startsWith(latestYearMonth)}
        isDisabled={monthDate.slice(0, 7) > latestYearMonth}
        onPress={() => onSelect(monthDate)}
      />
    );
  });
  return (
    <View style={[styles.grid, styles.spread]}>
      <CellRows cells={cells} columnCount={MONTH_COLUMN_COUNT} />
    </View>
  );
}

export function DayGrid({ date, latestDate, onSelect }: GridProps): ReactNode {
  const { t } = useTranslation('editor');
  const { formatDate, firstWeekdayIndex, shortWeekdayNames } = useDateFormatter();
  const { data: dateCounts } = useGetDateCountsQuery();
  const datesWithMemories = useMemo(
    () => new Set(dateCounts?.filter((count) => count.personalCount > 0).map((count) => count.date)),
    [dateCounts],
  );
  const cells = buildMonthGrid(date, firstWeekdayIndex).map(
    (cellDate) =>
      cellDate && (
        <DateCell
          key={cellDate}
          isRound
          label={String(Number(cellDate.slice(-2)))}
          accessibleName={formatDate(cellDate)}
          markerHint={datesWithMemories.has(cellDate) ? t('date.hasMemory') : undefined}
          isSelected={cellDate === date}
          isCurrent={cellDate === latestDate}
          isDisabled={cellDate > latestDate}
          onPress={() => onSelect(cellDate)}
        />
      ),
  );
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {shortWeekdayNames.map((_, index) => (
          <Text
            key={index}
            variant="sectionLabel"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {shortWeekdayNames[(firstWeekdayIndex + index) % DAYS_PER_WEEK]}
          </Text>
        ))}
      </View>
      <CellRows cells={cells} columnCount={DAYS_PER_WEEK} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { height: GRID_HEIGHT },
  spread: { justifyContent: 'space-around' },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  weekdays: { height: WEEKDAY_ROW_HEIGHT },
});
