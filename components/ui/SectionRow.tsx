import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Medallion } from './Medallion';
import { SwitchIndicator } from './Switch';
import { TactilePressable } from './TactilePressable';
import { Text } from './Text';
import type { Tone } from './tones';

interface SectionRowProps {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  value?: string;
  /** Omitted with large text, which needs the width. */
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Rendered beside the row's pressable area, so it may hold its own buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is neither destructive nor a radio button. */
  hasChevron?: boolean;
  /** When defined, the row is a switch that calls `onSwitchChange`. */
  switchValue?: boolean;
  onSwitchChange?: (value: boolean) => void;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  /** Shows the Premium lock. The row stays pressable. */
  isLocked?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function SectionRow(props: SectionRowProps): ReactNode {
  const { title, subtitle, value, trailing, onPress, switchValue, onSwitchChange, isSelected } = props;
  const { t } = useTranslation('ui');
  const isSwitch = switchValue !== undefined;
  const pressRole = isSelected === undefined ? 'button' : 'radio';
  const details = [value, subtitle, props.isLocked && t('needsPremium')].filter(Boolean).join(', ');

  return (
    <View style={styles.row}>
      {isSwitch || onPress ? (
        <TactilePressable
          feedback="dim"
          role={isSwitch ? 'switch' : pressRole}
          aria-label={title}
          accessibilityHint={details}
          aria-checked={switchValue ?? isSelected}
          aria-busy={props.isLoading}
          onPress={isSwitch ? () => onSwitchChange?.(!switchValue) : onPress}
          style={styles.content}
        >
          <SectionRowContent {...props} />
        </TactilePressable>
      ) : (
        <View style={styles.content}>
          <SectionRowContent {...props} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

function SectionRowContent({
  title,
  subtitle,
  subtitleTone = 'secondary',
  value,
  icon,
  leading,
  trailing,
  onPress,
  switchValue,
  isSelected,
  isLocked,
  isDestructive,
  isLoading,
  hasChevron = Boolean(onPress) && !isDestructive && !trailing && isSelected === undefined,
}: SectionRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <>
      {leading ??
        (icon && !isLargeText && <Icon name={icon} tone={isDestructive ? 'accent' : 'secondary'} />)}
      <View style={styles.texts}>
        <Text tone={isDestructive ? 'accent' : 'primary'}>{title}</Text>
        {value && isLargeText ? (
          <Text variant="subtitle" tone="secondary">
            {value}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <Text variant="subtitle" tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors.textSecondary} />}
      {isLocked && <Medallion icon="lock" size={24} />}
      {isSelected && <Icon name="check" tone="accent" />}
      {switchValue !== undefined && <SwitchIndicator value={switchValue} />}
      {hasChevron && <Icon name="chevron-right" size={18} tone="secondary" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  trailing: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.sm, paddingRight: spacing.sm },
});
