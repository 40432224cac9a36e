import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title?: string;
  message: string;
  actionLabel?: string;
  actionIcon?: IconName;
  onAction?: () => void;
  /** A smaller illustration and padding, for a sheet or a card. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Grows to fill its parent and centres its content. */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isCompact = false,
  style,
}: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      <Illustration name={illustration} width={isCompact ? 140 : 210} />
      {title ? (
        <Text role="heading" variant={isCompact ? 'cardTitle' : 'heading'} align="center">
          {title}
        </Text>
      ) : null}
      <Text variant={isCompact ? 'cardNote' : 'note'} tone="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {actionLabel && onAction ? (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          isCompact={isCompact}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.screen,
    paddingHorizontal: spacing.sm,
  },
  compact: { paddingVertical: spacing.sm },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.lg, minWidth: 180 },
});
