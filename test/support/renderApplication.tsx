import { act, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ApplicationRoot } from '@/app/ApplicationRoot';
import { DEEP_LINK_PREFIX } from '@/utils/deepLinks';

import { prepareServices, type ServiceOptions } from './prepareServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export async function renderApplicationRoot(loadServices) {
  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <ApplicationRoot loadServices={loadServices} />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(screen.root.children).not.toHaveLength(0));
  await act(async () => {});
}

/** Renders the whole app on fakes and real SQL. `path` is a deep link such as `day/06-14`. */
export async function renderApplication({ path, ...options }: ServiceOptions & { path?: string } = {}) {
  const services = await prepareServices(options);
  services.links.getInitialUrl.mockResolvedValue(path ? `${DEEP_LINK_PREFIX}${path}` : null);
  await renderApplicationRoot(async () => services);
  return { services };
}
