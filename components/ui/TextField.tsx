import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { countCodePoints } from '@/utils/text';

import { Icon } from './Icon';
import { Text } from './Text';

/** Returns the `TextInput` props that match the caret, placeholder and keyboard to the theme. */
export function useTextInputTheme(): TextInputProps {
  const { colors, colorScheme } = useTheme();
  return {
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accent,
    selectionColor: colors.brass,
    keyboardAppearance: colorScheme,
    maxFontSizeMultiplier: 2,
  };
}

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter of code points. It does not truncate `value`. */
  characterLimit?: number;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const themeProps = useTextInputTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(inputProps.value);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="sectionLabel" tone="secondary" style={styles.flexibleText}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="caption" tone={characterCount > characterLimit ? 'accent' : 'secondary'}>
            {`${characterCount} / ${characterLimit}`}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        {...themeProps}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
      />
      {error ? (
        <View accessible role="alert" style={styles.row}>
          <Icon name="alert-circle" size={16} tone="accent" />
          <Text variant="caption" tone="accent" style={styles.flexibleText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontFamilies, radii, spacing }) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  flexibleText: { flex: 1 },
  hint: { paddingHorizontal: spacing.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: fontFamilies.sans,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.brass },
  invalid: { borderColor: colors.accent },
}));
