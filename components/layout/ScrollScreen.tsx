import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { Screen } from './Screen';
import { type HeaderProps, LargeTitle } from './ScreenHeader';
import { useCollapsingHeader } from './useCollapsingHeader';

interface ScrollScreenProps extends HeaderProps {
  /** Pinned under the scrolling content. */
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
  return (
    <Screen edges={footer ? ['bottom'] : []} testID={testID}>
      {header.headerBar}
      <ScrollView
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
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen },
  aboveFooter: { paddingBottom: spacing.screen },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
