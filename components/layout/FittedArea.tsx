import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

export interface AreaSize {
  width: number;
  height: number;
}

interface FittedAreaProps {
  minHeight: number;
  style?: StyleProp<ViewStyle>;
  children: (size: AreaSize) => ReactNode;
}

/** Takes the free height of a column, and centres in it what `children` renders for that size. */
export function FittedArea({ minHeight, style, children }: FittedAreaProps): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const [size, setSize] = useState<AreaSize>({ width: windowWidth, height: minHeight });
  const areaRef = useRef<View>(null);

  // Measuring before the first paint avoids a frame at the estimated size.
  useLayoutEffect(() => {
    const area = areaRef.current;
    if (area?.offsetWidth) setSize({ width: area.offsetWidth, height: area.offsetHeight });
  }, []);

  return (
    <View
      ref={areaRef}
      style={[styles.area, { minHeight }, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View style={styles.content}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  // Absolute, so that the content's size does not feed back into the measurement.
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
