import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { useOmissionMessage } from '@/hooks/useOmissionMessage';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { IncomingShare } from '@/services/sharedContent/types';
import { importShare } from '@/store/draftWrites';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { hasContent } from '@/utils/drafts';
import { toOperationError } from '@/utils/errors';

/** Stores each incoming share as a draft at once, and opens it in an Editor of its own after onboarding. */
export function SharedContentHandler(): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { sharedContent } = useServices();
  const getOmissionMessage = useOmissionMessage();
  const hasCompletedOnboarding = useAppSelector((state) => state.settings.hasCompletedOnboarding);
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const openedDraftCount = useRef(0);
  const [pendingCount, setPendingCount] = useState(0);
  const [failure, setFailure] = useState({ isVisible: false, message: '' });

  const showFailure = (message: string): void => setFailure({ isVisible: true, message });
  const hideFailure = (): void => setFailure({ ...failure, isVisible: false });

  const storeShare = useEffectEvent(async (share: IncomingShare) => {
    setPendingCount((count) => count + 1);
    try {
      const draft = await dispatch(importShare(share));
      if (hasContent(draft)) setDraftIds((earlierIds) => [...earlierIds, draft.id]);
      else showFailure(getOmissionMessage(draft.omissions) || t('share.unreadable'));
    } catch (error) {
      showFailure(t(`common:errors.${toOperationError(error).code}`));
    }
    setPendingCount((count) => count - 1);
  });

  useEffect(() => sharedContent.subscribe((share) => void storeShare(share)), [sharedContent]);

  useEffect(() => {
    if (!hasCompletedOnboarding) return;
    for (const draftId of draftIds.slice(openedDraftCount.current)) {
      navigation.dispatch(StackActions.push('Editor', { draftId }));
    }
    openedDraftCount.current = draftIds.length;
  }, [draftIds, hasCompletedOnboarding, navigation]);

  return (
    <>
      {pendingCount > 0 && (
        <View style={styles.overlay}>
          <Card>
            <LoadingState message={t('share.importing')} style={styles.loading} />
          </Card>
        </View>
      )}
      <Sheet
        isVisible={failure.isVisible}
        waitsForOtherModals
        onClose={hideFailure}
        title={t('share.failedTitle')}
        footer={<Button label={t('share.acknowledge')} onPress={hideFailure} />}
      >
        <Text variant="note" tone="secondary">
          {failure.message}
        </Text>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // On a phone, a child that grows would stretch the card to the screen's height.
  loading: { flexGrow: 0 },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
