import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { setUpTranslations } from '@/services/locale/setUpTranslations';

import './setUpModal';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

setUpTests();
setUpTranslations('en');
configure({ asyncUtilTimeout: 10_000 });
