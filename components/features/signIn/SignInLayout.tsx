import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { KeyboardAwareContainer } from '@/components/layout/KeyboardAwareContainer';
import { Screen } from '@/components/layout/Screen';
import { useCollapsingHeader } from '@/components/layout/useCollapsingHeader';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Medallion } from '@/components/ui/Medallion';
import { SectionRow } from '@/components/ui/SectionRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatServerUrl } from '@/utils/serverUrl';

const SHORT_SCREEN_HEIGHT = 700;

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  /** Null until the user has entered one. */
  serverUrl: string | null;
  onBack: () => void;
  children: ReactNode;
}

export function SignInLayout({
  icon,
  title,
  message,
  serverUrl,
  onBack,
  children,
}: SignInLayoutProps): ReactNode {
  const { t } = useTranslation('sync');
  const header = useCollapsingHeader({ title, onBack });
  const isShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <Screen edges={[]}>
      {header.headerBar}
      <KeyboardAwareContainer
        {...header.scrollProps}
        contentContainerStyle={[header.contentStyle, styles.content]}
      >
        <View style={styles.heading}>
          <Medallion icon={icon} size={isShort ? 52 : 76} style={!isShort && styles.medallion} />
          <Text role="heading" variant={isShort ? 'memoryTitle' : 'title'} align="center">
            {title}
          </Text>
          <Text variant={isShort ? 'cardNote' : 'note'} tone="secondary" align="center">
            {message}
          </Text>
        </View>
        {children}
        <Card style={styles.serverCard}>
          {serverUrl ? (
            <SectionRow icon="server" title={formatServerUrl(serverUrl)} subtitle={t('signIn.privacy')} />
          ) : (
            <SectionRow
              icon="help-circle"
              title={t('signIn.server.helpTitle')}
              subtitle={t('signIn.server.help')}
            />
          )}
        </Card>
      </KeyboardAwareContainer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen },
  heading: { alignItems: 'center', gap: spacing.sm },
  medallion: { marginTop: spacing.lg, marginBottom: spacing.md },
  serverCard: { marginTop: 'auto', paddingHorizontal: 0, paddingVertical: spacing.xs },
});
