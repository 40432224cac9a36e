import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Medallion } from '@/components/ui/Medallion';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';

import { useIsShortScreen } from './useIsShortScreen';

interface EnamelNoticeProps {
  icon: IconName;
  message: string;
  /** With a title, the notice is a large panel that takes the offers' place. */
  title?: string;
}

export function EnamelNotice({ icon, title, message }: EnamelNoticeProps): ReactNode {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  useAnnouncement(title ?? message);
  if (title === undefined) {
    return (
      <View accessible role="alert" style={[styles.notice, styles.inline]}>
        <Icon name={icon} size={18} tone="highlight" />
        <Text variant="subtitle" tone="inverse" style={styles.inlineMessage}>
          {message}
        </Text>
      </View>
    );
  }
  return (
    <View accessible role="alert" style={[styles.notice, styles.panel, isShortScreen && styles.compactPanel]}>
      {!isShortScreen && <Medallion icon={icon} />}
      <Text variant="cardTitle" tone="inverse" align="center">
        {title}
      </Text>
      <Text variant={isShortScreen ? 'caption' : 'subtitle'} tone="inverseSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  notice: {
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.enamelInset,
  },
  inline: { flexDirection: 'row', gap: spacing.iconGap, padding: spacing.card, borderColor: colors.brass },
  compactPanel: { gap: spacing.xs, padding: spacing.md },
  inlineMessage: { flex: 1 },
  panel: { gap: spacing.sm, padding: spacing.screen, borderColor: colors.enamelBorder },
}));
