import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { StaticDial } from '@/components/shared/dial/StaticDial';
import { Button } from '@/components/ui/Button';
import { Medallion } from '@/components/ui/Medallion';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useToday';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { authenticate } from '@/store/slices/appLock/authenticate';
import { getMonthDay } from '@/utils/dates';
import { DIAL_RADIUS, RADII } from '@/utils/dial/geometry';

const MAX_DIAL_SIZE = 280;
const DIAL_HEIGHT_FRACTION = 0.34;

/** Shown in the app switcher. It has no dial, so that it is drawn before the system takes its picture. */
export function LockCover(): ReactNode {
  return (
    <Screen background="enamel" testID="lock-cover" style={styles.cover}>
      <Medallion icon="lock" size={88} />
    </Screen>
  );
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation('appLock');
  const dispatch = useAppDispatch();
  const today = useToday();
  const { isAuthenticating, lastResult } = useAppSelector((state) => state.appLock);
  const dialSize = Math.min(useWindowDimensions().height * DIAL_HEIGHT_FRACTION, MAX_DIAL_SIZE);
  const hasFailed = lastResult === 'failed' && !isAuthenticating;
  useAnnouncement(hasFailed ? t('failed') : undefined);

  return (
    <Screen background="enamel" isPadded>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.dial}>
          <StaticDial size={dialSize} dateCounts={undefined} monthDay={getMonthDay(today)} />
          <Medallion icon="lock" size={(dialSize * RADII.hub) / DIAL_RADIUS} style={styles.medallion} />
        </View>
        <Text role="heading" variant="memoryTitle" tone="inverse" align="center">
          {t('locked.title')}
        </Text>
        <Text
          variant="note"
          tone={hasFailed ? 'highlight' : 'inverseSecondary'}
          align="center"
          style={styles.message}
        >
          {t(hasFailed ? 'failed' : 'locked.message')}
        </Text>
      </ScrollView>
      <Button
        icon="unlock"
        label={t('locked.unlock')}
        isLoading={isAuthenticating}
        onPress={() => void dispatch(authenticate('unlock'))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  dial: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xl },
  medallion: { position: 'absolute' },
  message: { maxWidth: 300 },
});
