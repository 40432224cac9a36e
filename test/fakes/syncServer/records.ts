import { randomUUID } from 'node:crypto';

import { categorySchema, memorySchema, placeSchema, songSchema } from '@/utils/schemas';

const DATA_SCHEMAS = { memory: memorySchema, category: categorySchema, place: placeSchema, song: songSchema };

export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details = {},
  ) {
    super(code);
  }
}

/** `rows` is keyed by type and id, and iterates in sequence order. */
export function createAccount(email: string) {
  return {
    id: randomUUID() as string,
    email,
    lastSequence: 0,
    maxPurgedSequence: 0,
    commitTokens: new Map([[0, '']]),
    rows: new Map(),
    photos: new Map<string, Uint8Array>(),
  };
}

export type Account = ReturnType<typeof createAccount>;

const getKey = (record) => `${record.type}/${record.id}`;

function encodeCursor(account: Account, lastReadSequence: number, downloadStartSequence: number) {
  const { id, lastSequence, commitTokens } = account;
  return [id, lastReadSequence, downloadStartSequence, lastSequence, commitTokens.get(lastSequence)].join(
    '.',
  );
}

function resolveCursor(account: Account, cursor: string | null) {
  if (cursor === null) return { lastReadSequence: 0, downloadStartSequence: account.lastSequence };
  const [accountId, lastRead, downloadStart, commitSequence, commitToken] = cursor.split('.');
  if (accountId !== account.id || account.commitTokens.get(Number(commitSequence)) !== commitToken) {
    throw new RouteError(409, 'history_diverged');
  }
  if (Math.max(Number(lastRead), Number(downloadStart)) < account.maxPurgedSequence) {
    throw new RouteError(409, 'cursor_expired', { cursor: encodeCursor(account, 0, account.lastSequence) });
  }
  return { lastReadSequence: Number(lastRead), downloadStartSequence: Number(downloadStart) };
}

function isValidRecord({ type, id, deletedAt, data }) {
  if ((deletedAt === null) === (data === null)) return false;
  return data === null || type === 'conflict' || DATA_SCHEMAS[type]?.safeParse({ id, ...data }).success;
}

function buildConflict(loser, winner) {
  const serializeContent = ({ data }) => JSON.stringify(data && { ...data, createdAt: 0 });
  if (loser.type !== 'memory' || loser.data === null || winner.ancestorIds.includes(loser.changeId))
    return null;
  if (serializeContent(loser) === serializeContent(winner)) return null;
  const { changeId, updatedAt } = loser;
  const data = { memoryId: loser.id, memory: loser.data };
  return { type: 'conflict', id: changeId, updatedAt, changeId, ancestorIds: [], deletedAt: null, data };
}

function isNewer(first, second) {
  return first.updatedAt === second.updatedAt
    ? first.changeId > second.changeId
    : first.updatedAt > second.updatedAt;
}

/** Adds the versions that must be written to `winners`, and returns the result of `change`. */
function mergeChange(account: Account, change, winners: Map<string, object>) {
  const { type, id, changeId } = change;
  if (!isValidRecord(change)) return { type, id, changeId, status: 'rejected', reason: 'data: invalid' };
  const result = { type, id, changeId, status: 'accepted' };
  const current = account.rows.get(getKey(change))?.record;
  if (current?.changeId === changeId) return result;

  const isAccepted = !current || isNewer(change, current);
  const conflictRecord = isAccepted
    ? current && buildConflict(current, change)
    : buildConflict(change, current);
  if (isAccepted || conflictRecord) winners.set(getKey(change), isAccepted ? change : current);
  return {
    ...result,
    ...(!isAccepted && { status: 'superseded', currentRecord: current }),
    ...(conflictRecord && { conflictRecord }),
  };
}

function writeRecord(account: Account, record) {
  account.lastSequence += 1;
  account.rows.delete(getKey(record));
  account.rows.set(getKey(record), { record, sequence: account.lastSequence });
}

export function exchangeChanges(account: Account, { cursor, changes }, pageSize: number) {
  const { lastReadSequence, downloadStartSequence } = resolveCursor(account, cursor);
  const winners = new Map();
  const results = changes.map((change) => mergeChange(account, change, winners));

  for (const result of results.filter(({ conflictRecord }) => conflictRecord)) {
    const key = getKey(result.conflictRecord);
    const existingRecord = winners.get(key) ?? account.rows.get(key)?.record;
    if (existingRecord) result.conflictRecord = existingRecord;
    else writeRecord(account, result.conflictRecord);
  }
  const maxPageSequence = account.lastSequence;
  winners.forEach((record) => writeRecord(account, record));
  if (winners.size > 0) account.commitTokens.set(account.lastSequence, randomUUID());

  const unreadRows = [...account.rows.values()].filter(
    ({ sequence }) => sequence > lastReadSequence && sequence <= maxPageSequence,
  );
  const page = unreadRows.slice(0, pageSize);
  const hasMore = unreadRows.length > pageSize;
  return {
    results,
    changes: page.map(({ record }) => record),
    cursor: encodeCursor(
      account,
      hasMore ? page.at(-1).sequence : account.lastSequence,
      downloadStartSequence,
    ),
    hasMore,
  };
}

export function storePhoto(account: Account, photoId: string, bytes: Uint8Array) {
  account.photos.set(photoId, bytes);
  account.lastSequence += 1;
  account.commitTokens.set(account.lastSequence, randomUUID());
}

export function purgeTombstones(account: Account) {
  for (const [key, { record, sequence }] of account.rows) {
    if (record.deletedAt === null) continue;
    account.rows.delete(key);
    account.maxPurgedSequence = Math.max(account.maxPurgedSequence, sequence);
  }
}

/** Stored records and photo bytes are never mutated, so copying the maps is enough. */
export function copyAccount(account: Account): Account {
  const { commitTokens, rows, photos } = account;
  return { ...account, commitTokens: new Map(commitTokens), rows: new Map(rows), photos: new Map(photos) };
}
