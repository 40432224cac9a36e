import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Grain } from '@/components/ui/Materials';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface EditorFrameProps {
  /** Follows the close button. */
  headerContent?: ReactNode;
  children: ReactNode;
}

/** The Editor's page, with its fixed header. */
export function EditorFrame({ headerContent, children }: EditorFrameProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.backdrop}>
      <View style={styles.scrim} />
      <View
        onAccessibilityEscape={navigation.goBack}
        style={[styles.page, { marginTop: insets.top + spacing.sm }]}
      >
        <Grain />
        <View style={styles.header}>
          <IconButton icon="x" label={t('close')} onPress={navigation.goBack} />
          {headerContent}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme, radii }) => ({
  backdrop: { flex: 1, backgroundColor: colorScheme === 'light' ? colors.border : colors.background },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  page: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colorScheme === 'light' ? colors.surface : colors.background,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
}));
