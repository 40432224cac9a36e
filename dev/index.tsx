import { lazy } from 'react';
import { Platform } from 'react-native';

import { registerApplication } from '@/app/registerApplication';

// Each root is imported on demand, because the phone's adapters cannot be evaluated in a browser.
const DevelopmentRoot = lazy(async () =>
  Platform.OS === 'web'
    ? { default: await (await import('./browser/loadBrowserRoot')).loadBrowserRoot() }
    : { default: await (await import('./phone/loadPhoneRoot')).loadPhoneRoot() },
);

if (Platform.OS === 'android') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Android starts the task before import() resolves
  require('@/services/widgets/androidWidgets').registerAndroidWidgetTask();
}
registerApplication(<DevelopmentRoot />);
