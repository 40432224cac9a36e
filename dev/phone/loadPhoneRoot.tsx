import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Modal } from 'react-native';

import { ApplicationRoot } from '@/app/ApplicationRoot';
import { createPhoneServices } from '@/services/createPhoneServices';
import { openJournalStorage } from '@/services/openJournalStorage';
import type { Services } from '@/services/types';

import { DeveloperPanel } from '../DeveloperPanel';
import { loadDevelopmentServices } from '../loadDevelopmentServices';
import { createSharedContentStandIn } from '../standIns/createSharedContentStandIn';
import { loadSwitches } from '../switches';

function loadServices(): Promise<Services> {
  return loadDevelopmentServices(async (journalName) => {
    const services = createPhoneServices(await openJournalStorage(journalName));
    return { ...services, sharedContent: createSharedContentStandIn(services.sharedContent) };
  });
}

/** The developer panel opens from the development menu, as a page of its own. */
function PhoneRoot(): ReactNode {
  const [isPanelVisible, setIsPanelVisible] = useState(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Developer panel', callback: () => setIsPanelVisible(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <>
      <ApplicationRoot loadServices={loadServices} />
      <Modal
        visible={isPanelVisible}
        presentationStyle="pageSheet"
        onRequestClose={() => setIsPanelVisible(false)}
      >
        <DeveloperPanel onChange={() => void reloadAppAsync()} />
      </Modal>
    </>
  );
}

export async function loadPhoneRoot(): Promise<ComponentType> {
  await loadSwitches();
  return PhoneRoot;
}
