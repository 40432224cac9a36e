import { getWidgetMemories } from '@/services/database/widgetQueries';
import type { LocalDate } from '@/types/dates';
import type { WidgetTile } from '@/types/widgets';
import { addDays } from '@/utils/dates';
import { buildMemoryTile } from '@/utils/widgetEntries';

import { createQueryFn } from './createQueryFn';
import { journalApi } from './journalApi';

const PREVIEW_COUNT = 3;

const widgetApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    /** The memory tiles of today and the next two days. */
    getWidgetPreviews: build.query<WidgetTile[], LocalDate>({
      queryFn: createQueryFn(async (today: LocalDate, { services }) => {
        const memories = await getWidgetMemories(services.database, today, PREVIEW_COUNT);
        return memories.map((memory, index) => buildMemoryTile(memory, addDays(today, index)));
      }),
      providesTags: ['Journal'],
    }),
  }),
});

export const { useGetWidgetPreviewsQuery } = widgetApi;
