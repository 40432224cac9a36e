import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { OperationError } from '@/utils/errors';

/** Each domain injects its endpoints. A query that provides `Journal` runs again after `journalChanged`. */
export const journalApi = createApi({
  reducerPath: 'journalApi',
  baseQuery: fakeBaseQuery<OperationError>(),
  tagTypes: ['Journal', 'Draft', 'WorldEvent', 'Sync'],
  // By default, any pending request delays every refresh: a saved memory would not show while map tiles unpack.
  invalidationBehavior: 'immediately',
  // SQLite answers faster than a cache of every visited day is worth.
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});
