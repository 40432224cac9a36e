import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ErrorState } from '@/components/ui/ErrorState';

interface FailureScreenProps {
  failure: 'render' | 'startup' | 'databaseTooNew';
  onRetry: () => void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isPadded>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState
          title={t(`failures.${failure}.title`)}
          message={t(`failures.${failure}.message`)}
          onAction={onRetry}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
