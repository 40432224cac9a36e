import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { useOmissionMessage } from '@/hooks/useOmissionMessage';
import { createThemedStyles } from '@/hooks/useTheme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsCovered } from '@/store/slices/appLock/appLockSlice';
import { shareFailureDismissed, shareOpened, type ShareFailure } from '@/store/slices/shares/sharesSlice';

/** Opens each share's draft in an Editor of its own, after onboarding and the unlock. */
export function SharedContentHandler(): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getOmissionMessage = useOmissionMessage();
  const { pendingCount, unopenedDraftIds, lastFailure, isFailureDismissed } = useAppSelector(
    (state) => state.shares,
  );
  const canOpen = useAppSelector((state) => state.settings.hasCompletedOnboarding && !selectIsCovered(state));
  const draftId = unopenedDraftIds[0];

  useEffect(() => {
    if (!canOpen || draftId === undefined) return;
    navigation.dispatch(StackActions.push('Editor', { draftId }));
    dispatch(shareOpened(draftId));
  }, [canOpen, draftId, dispatch, navigation]);

  const hideFailure = (): void => void dispatch(shareFailureDismissed());

  function getFailureMessage(failure: ShareFailure): string {
    if ('error' in failure) return t(`common:errors.${failure.error.code}`);
    return getOmissionMessage(failure.omissions) || t('share.unreadable');
  }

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
        isVisible={lastFailure !== null && !isFailureDismissed}
        waitsForOtherModals
        onClose={hideFailure}
        title={t('share.failedTitle')}
        footer={<Button label={t('share.acknowledge')} onPress={hideFailure} />}
      >
        <Text variant="note" tone="secondary">
          {lastFailure && getFailureMessage(lastFailure)}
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
