import { Platform } from 'react-native';

import { createAndroidWidgets } from './androidWidgets';
import { createIosWidgets } from './iosWidgets';
import type { Widgets } from './types';

export function createWidgets(): Widgets {
  return Platform.OS === 'ios' ? createIosWidgets() : createAndroidWidgets();
}
