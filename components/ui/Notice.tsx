import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: 'info' | 'error';
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An inline message with an optional action. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  actionLabel,
  onAction,
  onDismiss,
  style,
}: NoticeProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isError = tone === 'error';
  useAnnouncement(title ? `${title}\n${message}` : message);
  return (
    <View style={[styles.notice, isError && styles.error, style]}>
      {!isLargeText && (
        <Icon name={icon ?? (isError ? 'alert-circle' : 'info')} tone={isError ? 'accent' : 'secondary'} />
      )}
      <View style={styles.body}>
        <View accessible role={isError ? 'alert' : undefined} style={styles.texts}>
          {title ? <Text variant="rowTitle">{title}</Text> : null}
          <Text variant="subtitle" tone={title ? 'secondary' : 'primary'}>
            {message}
          </Text>
        </View>
        {actionLabel && onAction ? (
          <Button variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
        ) : null}
      </View>
      {onDismiss && (
        <IconButton
          icon="x"
          label={t('dismiss')}
          variant="plain"
          tone="secondary"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.iconGap,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  error: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  body: { flex: 1 },
  texts: { gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -10 },
  dismiss: { margin: -spacing.md, marginLeft: -spacing.sm },
}));
