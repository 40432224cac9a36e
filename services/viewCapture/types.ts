import type { View } from 'react-native';

export interface ViewCapture {
  /** Renders `view` at the screen's pixel density. `view` needs `collapsable={false}` and an opaque background. */
  captureJpeg(view: View): Promise<Uint8Array>;
}
