import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/useTheme';
import { useGetOtherDraftsQuery } from '@/store/api/draftEndpoints';

import { useSheetVisibility } from '../useSheetVisibility';
import { DraftRow } from './DraftRow';

interface DraftsButtonProps {
  openDraftId: string;
  onOpenSession: (id?: string) => void;
}

/** Lists the drafts other than the open one. Renders nothing if there are none. */
export function DraftsButton({ openDraftId, onOpenSession }: DraftsButtonProps): ReactNode {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { isVisible, openSheet, closeSheet } = useSheetVisibility();
  // Another Editor above this one can add a draft.
  const { data: drafts = [] } = useGetOtherDraftsQuery(openDraftId, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  if (drafts.length === 0) return null;

  return (
    <View>
      <IconButton icon="file-text" label={t('drafts.open', { count: drafts.length })} onPress={openSheet} />
      <View aria-hidden style={styles.badge}>
        <Text variant="captionStrong" tone="inverse" maxFontSizeMultiplier={1}>
          {drafts.length}
        </Text>
      </View>
      <Sheet
        isVisible={isVisible}
        onClose={closeSheet}
        title={t('drafts.title')}
        subtitle={t('drafts.subtitle')}
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label={t('drafts.startNew')}
            onPress={() => onOpenSession()}
          />
        }
      >
        <SectionGroup>
          {drafts.map((draft) => (
            <DraftRow
              key={draft.id}
              draft={draft}
              onResume={() => onOpenSession(draft.id)}
              onDiscarded={drafts.length === 1 ? closeSheet : undefined}
            />
          ))}
        </SectionGroup>
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
    backgroundColor: colors.enamel,
    pointerEvents: 'none',
  },
}));
