import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTextInputTheme } from '@/components/ui/TextField';
import { createThemedStyles } from '@/hooks/useTheme';

export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}(?!\\d)`);

/** A whole code at the end of `text` replaces the digits typed before it was pasted. */
function extractCode(text: string, previousCode: string): string {
  const isPaste = text.length > previousCode.length + 1;
  const pastedCode = isPaste ? COMPLETE_CODE_PATTERN.exec(text)?.[0] : undefined;
  return pastedCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** One transparent input covers the boxes, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ label, code, isInvalid, onChangeCode }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const themeProps = useTextInputTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text maxFontSizeMultiplier={1.4} style={styles.digit}>
              {code[index] ?? ''}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        {...themeProps}
        aria-label={label}
        value={code}
        onChangeText={(text) => onChangeCode(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing, typography }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceInset,
    boxShadow: shadows.inset,
  },
  active: { borderWidth: 2.5, borderColor: colors.brass },
  invalid: { borderColor: colors.accent },
  digit: { fontFamily: typography.badge.fontFamily, fontSize: 28, lineHeight: 34 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
