import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { KeyboardAwareContainer } from './KeyboardAwareContainer';
import { Screen } from './Screen';
import { type HeaderProps, LargeTitle } from './ScreenHeader';
import { useCollapsingHeader } from './useCollapsingHeader';

interface ScrollScreenProps extends HeaderProps {
  /** Keeps the focused input above the keyboard. */
  hasTextInput?: boolean;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A scrolling screen with a collapsing large title. Children are padded and spaced 20 points apart. */
export function ScrollScreen({
  hasTextInput = false,
  footer,
  contentStyle,
  testID,
  children,
  ...headerProps
}: ScrollScreenProps): ReactNode {
  const header = useCollapsingHeader(headerProps);
  const Container = hasTextInput ? KeyboardAwareContainer : ScrollView;
  return (
    <Screen edges={footer ? ['bottom'] : []} testID={testID}>
      {header.headerBar}
      <Container
        {...header.scrollProps}
        contentContainerStyle={[
          header.contentStyle,
          styles.content,
          Boolean(footer) && styles.aboveFooter,
          contentStyle,
        ]}
      >
        <LargeTitle title={headerProps.title} subtitle={headerProps.subtitle} />
        {children}
      </Container>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen },
  aboveFooter: { paddingBottom: spacing.screen },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
