import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useTextInputTheme } from './TextField';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name and default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const themeProps = useTextInputTheme();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...themeProps}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x-circle"
          label={t('clearSearch')}
          variant="plain"
          tone="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontFamilies, radii, shadows, sizes, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceInset,
    boxShadow: shadows.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    fontFamily: fontFamilies.sans,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
