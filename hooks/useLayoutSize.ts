import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/types/places';

/** Returns a view's size, which is null before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function measureLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, measureLayout];
}
