import { getJournalTotals, type JournalTotals } from '@/services/database/transferQueries';

import { createQueryFn } from './createQueryFn';
import { journalApi } from './journalApi';

const transferApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getJournalTotals: build.query<JournalTotals, void>({
      queryFn: createQueryFn((_, { services }) => getJournalTotals(services.database)),
      providesTags: ['Journal'],
    }),
  }),
});

export const { useGetJournalTotalsQuery } = transferApi;
