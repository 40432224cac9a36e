import type { WidgetEntry } from '@/types/widgets';

export function createFakeWidgets() {
  let publishedEntries: WidgetEntry[] = [];
  return {
    getEntries: () => publishedEntries,
    publishEntries: jest.fn(async (entries: WidgetEntry[]) => void (publishedEntries = entries)),
  };
}
