import type { Stored } from '@/types/journal';
import { createVersion, type WriteContext } from '@/utils/versions';

import type { Table } from './defineTable';
import type { SqlExecutor } from './types';

/** Returns whether `stored` is live and already has every field of `entity`. */
export function isUnchanged<Entity extends object>(stored: Stored<Entity> | null, entity: Entity): boolean {
  if (!stored || stored.deletedAt !== null) return false;
  const fields = Object.keys(entity) as (keyof Entity)[];
  return fields.every((field) => JSON.stringify(stored[field]) === JSON.stringify(entity[field]));
}

/** Creates or edits a category, song or place as a local write. Returns false if nothing changed. */
export async function writeEntity<Entity extends { id: string }>(
  transaction: SqlExecutor,
  context: WriteContext,
  table: Table<Stored<Entity>>,
  entity: Entity,
): Promise<boolean> {
  const stored = await table.getById(transaction, entity.id);
  if (isUnchanged(stored, entity)) return false;
  await table.upsert(transaction, [{ ...entity, ...createVersion(context, stored) }]);
  return true;
}
