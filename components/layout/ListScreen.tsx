import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Screen } from './Screen';
import { type HeaderProps, LargeTitle } from './ScreenHeader';
import { useCollapsingHeader } from './useCollapsingHeader';

interface ListScreenProps<Item>
  extends HeaderProps, Omit<FlatListProps<Item>, 'ListHeaderComponent' | 'onScroll'> {
  /** Scrolls with the list, under the title. */
  header?: ReactNode;
  /** Rendered over the list: floating buttons and sheets. */
  children?: ReactNode;
}

/** A `FlatList` screen with a collapsing large title. */
export function ListScreen<Item>({
  title,
  subtitle,
  onBack,
  actions,
  header,
  children,
  contentContainerStyle,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const { headerBar, scrollProps, contentStyle } = useCollapsingHeader({ title, onBack, actions });
  return (
    <Screen edges={[]}>
      {headerBar}
      <FlatList
        keyboardDismissMode="on-drag"
        // The default renders 21 screens of rows, all of which render again with the screen.
        windowSize={7}
        {...scrollProps}
        {...listProps}
        contentContainerStyle={[contentStyle, contentContainerStyle]}
        ListHeaderComponent={
          <View style={styles.header}>
            <LargeTitle title={title} subtitle={subtitle} />
            {header}
          </View>
        }
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
});
