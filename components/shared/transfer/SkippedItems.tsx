import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { Separator } from '@/components/ui/Separator';
import { radii, spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { SkippedItem, SkipReason } from '@/utils/transfer/types';

const ICONS_BY_REASON: Record<SkipReason, IconName> = {
  futureDate: 'calendar',
  video: 'video',
  audio: 'mic',
  attachment: 'paperclip',
  missingPhoto: 'image',
  unreadablePhoto: 'image',
  unavailablePhoto: 'cloud-off',
  brokenEntry: 'alert-triangle',
  encryptedEntry: 'lock',
  unreadableFile: 'file',
  deletedMemory: 'trash-2',
};

/** One row for each reason; a row opens the list of its items. */
export function SkippedItems({ title, items }: { title: string; items: SkippedItem[] }): ReactNode {
  const { t } = useTranslation('transfer');
  const { formatDate } = useDateFormatter();
  const [selectedReason, setSelectedReason] = useState<SkipReason>('video');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (items.length === 0) return null;

  const getItems = (reason: SkipReason): SkippedItem[] => items.filter((item) => item.reason === reason);
  const getTitle = (reason: SkipReason): string =>
    t(`skipped.${reason}.title`, { count: getItems(reason).length });

  return (
    <>
      <SectionGroup title={title}>
        {[...new Set(items.map(({ reason }) => reason))].map((reason) => (
          <SectionRow
            key={reason}
            icon={ICONS_BY_REASON[reason]}
            title={getTitle(reason)}
            subtitle={t(`skipped.${reason}.cause`)}
            onPress={() => {
              setSelectedReason(reason);
              setIsSheetVisible(true);
            }}
          />
        ))}
      </SectionGroup>
      <Sheet
        isFullHeight
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={getTitle(selectedReason)}
        subtitle={t(`skipped.${selectedReason}.cause`)}
      >
        <Card borderRadius={radii.group} style={styles.card}>
          <FlatList
            data={getItems(selectedReason)}
            ItemSeparatorComponent={RowSeparator}
            renderItem={({ item: { date, source } }) => (
              <SectionRow
                icon={ICONS_BY_REASON[selectedReason]}
                title={date ? formatDate(date) : (source ?? '')}
                subtitle={date && source}
              />
            )}
          />
        </Card>
      </Sheet>
    </>
  );
}

function RowSeparator(): ReactNode {
  return <Separator style={styles.separator} />;
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0 },
  separator: { marginHorizontal: spacing.card },
});
