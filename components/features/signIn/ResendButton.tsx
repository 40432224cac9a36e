import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import type { Timestamp } from '@/types/dates';

const TICK_INTERVAL_MS = 1_000;

/** Counts down to `resendAt`, then becomes a button. */
export function ResendButton({ resendAt, onPress }: { resendAt: Timestamp; onPress: () => void }): ReactNode {
  const { t } = useTranslation('sync');
  const remainingMs = resendAt - useNow(TICK_INTERVAL_MS);
  if (remainingMs <= 0) return <Button variant="text" label={t('signIn.code.resend')} onPress={onPress} />;
  return (
    <Text variant="subtitle" tone="secondary" align="center" style={styles.countdown}>
      {t('signIn.code.resendIn', { time: moment.utc(remainingMs).format('m:ss') })}
    </Text>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: 12, fontVariant: ['tabular-nums'] } });
