import {
  countCategoryMemories,
  deleteCustomCategory,
  saveCustomCategory,
  setCategoryEnabled,
  type CustomCategoryInput,
} from '@/services/database/categoryCommands';
import type { Category } from '@/types/journal';

import { createQueryFn, createWriteFn } from './createQueryFn';
import { journalApi } from './journalApi';

const categoryApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getCategoryMemoryCount: build.query<number, string>({
      queryFn: createQueryFn((categoryId, { services }) =>
        countCategoryMemories(services.database, categoryId),
      ),
      providesTags: ['Journal'],
    }),
    saveCustomCategory: build.mutation<Category, CustomCategoryInput>({
      queryFn: createWriteFn(saveCustomCategory),
    }),
    setCategoryEnabled: build.mutation<void, Pick<Category, 'id' | 'enabled'>>({
      queryFn: createWriteFn(setCategoryEnabled),
    }),
    deleteCustomCategory: build.mutation<void, string>({ queryFn: createWriteFn(deleteCustomCategory) }),
  }),
});

export const {
  useDeleteCustomCategoryMutation,
  useGetCategoryMemoryCountQuery,
  useSaveCustomCategoryMutation,
  useSetCategoryEnabledMutation,
} = categoryApi;
