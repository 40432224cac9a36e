import type { Category } from '@/types/journal';
import { normalizeCategoryName } from '@/utils/categoryNames';
import { categorySchema } from '@/utils/schemas';
import { createTombstoneVersion, type WriteContext } from '@/utils/versions';

import { countRows } from './countRows';
import { categoryTable } from './tables';
import type { SqlExecutor } from './types';
import { writeEntity } from './writeEntity';

/** `id` is undefined for a new category. */
export type CustomCategoryInput = Pick<Category, 'name' | 'colour'> & { id?: string };

export async function saveCustomCategory(
  transaction: SqlExecutor,
  context: WriteContext,
  { id = context.createId(), name, colour }: CustomCategoryInput,
): Promise<Category> {
  const category = categorySchema.parse({
    id,
    name: normalizeCategoryName(name),
    colour,
    builtIn: false,
    enabled: true,
  });
  await writeEntity(transaction, context, categoryTable, category);
  return category;
}

export async function setCategoryEnabled(
  transaction: SqlExecutor,
  context: WriteContext,
  { id, enabled }: Pick<Category, 'id' | 'enabled'>,
): Promise<void> {
  const stored = await categoryTable.getById(transaction, id);
  if (stored?.deletedAt !== null) return;
  await writeEntity(transaction, context, categoryTable, { ...stored, enabled });
}

/** Memories are not rewritten, which could conflict with edits on other phones: a deleted category reads as none. */
export async function deleteCustomCategory(
  transaction: SqlExecutor,
  context: WriteContext,
  categoryId: string,
): Promise<void> {
  const stored = await categoryTable.getById(transaction, categoryId);
  if (stored?.deletedAt !== null || stored.builtIn) return;
  await categoryTable.upsert(transaction, [{ ...stored, ...createTombstoneVersion(context, stored) }]);
}

export function countCategoryMemories(executor: SqlExecutor, categoryId: string): Promise<number> {
  return countRows(executor, 'memories WHERE categoryId = ? AND deletedAt IS NULL', [categoryId]);
}
