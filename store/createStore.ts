import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { journalApi } from './api/journalApi';
import { registerAppLockListeners } from './listeners/appLockListeners';
import { registerCalendarListeners } from './listeners/calendarListeners';
import { registerEntitlementListeners } from './listeners/entitlementListeners';
import { registerJournalListeners } from './listeners/journalListeners';
import { registerLifecycleListeners } from './listeners/lifecycleListeners';
import { registerReminderListeners } from './listeners/reminderListeners';
import { registerSearchListeners } from './listeners/searchListeners';
import { registerShareListeners } from './listeners/shareListeners';
import { registerSyncListeners } from './listeners/syncListeners';
import { registerTransferListeners } from './listeners/transferListeners';
import { registerWidgetListeners } from './listeners/widgetListeners';
import { registerWorldEventListeners } from './listeners/worldEventListeners';
import { rootReducer } from './rootReducer';
import { loadEntitlement } from './slices/entitlement/loadEntitlement';
import { loadSettings, registerSettingsListeners } from './slices/settings/settingsPersistence';
import { refreshToday } from './slices/today/refreshToday';
import type { AppDispatch, RootState } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

const LISTENER_REGISTRATIONS = [
  registerLifecycleListeners,
  registerSettingsListeners,
  // Before the other listeners of `journalChanged`, so that an upload does not queue behind their queries.
  registerSyncListeners,
  registerJournalListeners,
  registerEntitlementListeners,
  registerAppLockListeners,
  registerShareListeners,
  registerReminderListeners,
  registerWidgetListeners,
  registerCalendarListeners,
  registerWorldEventListeners,
  registerTransferListeners,
  registerSearchListeners,
];

/** Returns a store with today's date, the settings and the entitlement loaded. `applicationStarted` starts its work. */
export async function createStore(services: Services): Promise<AppStore> {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk every cached query result on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(journalApi.middleware),
  });

  store.dispatch(refreshToday());
  await Promise.all([store.dispatch(loadSettings()), store.dispatch(loadEntitlement())]);
  for (const registerListeners of LISTENER_REGISTRATIONS) registerListeners(listeners.startListening);
  return store;
}
