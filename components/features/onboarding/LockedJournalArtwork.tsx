import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Medallion } from '@/components/ui/Medallion';
import { createThemedStyles } from '@/hooks/useTheme';

const COVER_RADIUS = 10;

/** An enamel journal with a strap and a brass lock. */
export function LockedJournalArtwork({ size }: { size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.journal, { width: size * 0.66, height: size * 0.86 }]}>
      <View style={styles.ribbon} />
      <View style={styles.pages} />
      <Card variant="enamel" borderRadius={COVER_RADIUS} style={styles.cover}>
        <View style={styles.spine} />
        <View style={styles.border}>
          <Icon name="dial" size={size * 0.19} tone="highlight" />
        </View>
      </Card>
      <View style={styles.strap}>
        <Medallion icon="lock" size={size * 0.2} style={{ marginLeft: -size * 0.08 }} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  journal: { transform: [{ rotate: '-4deg' }] },
  ribbon: {
    position: 'absolute',
    left: '24%',
    bottom: '-9%',
    width: '8%',
    height: '20%',
    backgroundColor: colors.lacquer,
  },
  pages: {
    position: 'absolute',
    top: 6,
    left: 4,
    right: -7,
    bottom: -7,
    borderRadius: COVER_RADIUS,
    borderWidth: 2,
    borderColor: colors.enamel,
    backgroundColor: colors.textInverse,
    boxShadow: shadows.raised,
  },
  cover: { flex: 1, flexDirection: 'row', padding: 0 },
  spine: {
    width: '10%',
    borderTopLeftRadius: COVER_RADIUS,
    borderBottomLeftRadius: COVER_RADIUS,
    borderRightWidth: 1,
    borderColor: colors.enamelBorder,
    backgroundColor: colors.enamelInset,
  },
  border: {
    flex: 1,
    alignItems: 'center',
    margin: '6%',
    paddingTop: '16%',
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.brass,
  },
  strap: {
    position: 'absolute',
    top: '54%',
    right: -10,
    width: '34%',
    height: '14%',
    justifyContent: 'center',
    borderRadius: 5,
    backgroundColor: colors.lacquer,
    boxShadow: shadows.print,
  },
}));
