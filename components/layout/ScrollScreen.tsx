import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Screen } from './Screen';
import { type HeaderProps, LargeTitle } from './ScreenHeader';
import { useCollapsingHeader } from './useCollapsingHeader';

interface ScrollScreenProps extends HeaderProps {
  /** Pinned under the scrolling content. With large text it scrolls, since it could fill half the screen. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A scrolling screen with a collapsing large title. Children are padded and spaced 20 points apart. */
export function ScrollScreen({
  footer,
  contentStyle,
  testID,
  children,
  ...headerProps
}: ScrollScreenProps): ReactNode {
  const header = useCollapsingHeader(headerProps);
  const isLargeText = useIsLargeText();
  const isFooterPinned = Boolean(footer) && !isLargeText;
  return (
    <Screen edges={isFooterPinned ? ['bottom'] : []} testID={testID}>
      {header.headerBar}
      <ScrollView
        {...header.scrollProps}
        contentContainerStyle={[
          header.contentStyle,
          styles.content,
          isFooterPinned && styles.aboveFooter,
          contentStyle,
        ]}
      >
        <LargeTitle title={headerProps.title} subtitle={headerProps.subtitle} />
        {children}
        {footer && isLargeText ? <View style={styles.scrollingFooter}>{footer}</View> : null}
      </ScrollView>
      {isFooterPinned && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen },
  aboveFooter: { paddingBottom: spacing.screen },
  scrollingFooter: { gap: spacing.sm, marginTop: 'auto' },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
