import { createElement } from 'react';

import { ApplicationRoot } from '@/app/ApplicationRoot';
import { registerApplication } from '@/app/registerApplication';
import { createPhoneServices } from '@/services/createPhoneServices';
import { openJournalStorage } from '@/services/openJournalStorage';
import type { Services } from '@/services/types';
import { registerAndroidWidgetTask } from '@/services/widgets/androidWidgets';

async function loadServices(): Promise<Services> {
  return createPhoneServices(await openJournalStorage('journal'));
}

registerAndroidWidgetTask();
registerApplication(createElement(ApplicationRoot, { loadServices }));
