import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanup, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { setUpTranslations } from '@/services/locale/setUpTranslations';

import './runningStores';
import './setUpModal';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The automatic cleanup yields to the event loop first, where a pending timer updates the screen outside `act`.
afterEach(cleanup);

setUpTests();
setUpTranslations('en');
// React Native's mock reports a `fontScale` of 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
// With a cold cache, a screen's modules are compiled while a test waits for the screen.
configure({ asyncUtilTimeout: 45_000 });
// React's development build captures a stack trace for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 12;
