import type { components } from './api/schema';
import type { Timestamp } from './dates';
import type { Conflict, Memory, MemoryDetails } from './journal';

export type ApiSchemas = components['schemas'];
export type SyncRecord = ApiSchemas['SyncRecord'];
export type RecordType = SyncRecord['type'];

/** The server and the account that the local journal syncs with. */
export interface SyncBinding {
  serverUrl: string;
  accountId: string;
  email: string;
}

export interface Session extends SyncBinding {
  token: string;
  expiresAt: Timestamp;
}

/** Why a request or a sync job failed, in the terms that the screens distinguish. */
export type SyncFailureCode =
  | 'unreachable'
  | 'invalidResponse'
  | 'serverError'
  | 'incompatibleServer'
  | 'unauthorized'
  | 'invalidCode'
  | 'codeExpired'
  | 'invalidRequest'
  | 'rateLimited'
  | 'quotaExceeded'
  | 'storageFull'
  | 'unknown';

export interface SyncFailure {
  code: SyncFailureCode;
  retryAfterSeconds?: number;
}

export type SyncJobName = 'records' | 'uploads' | 'downloads';

export interface SyncSummary {
  lastSyncedAt: Timestamp | null;
  /** Local changes that the server has not acknowledged, rejected ones included. */
  pendingChangeCount: number;
  pendingUploadCount: number;
  pendingDownloadCount: number;
  /** Changes and photos that the server refused. */
  rejectedCount: number;
}

/** One version of a memory, with the live records that it refers to. */
export type MemoryVersion = Memory & Pick<MemoryDetails, 'updatedAt' | 'category' | 'song' | 'place'>;

export interface ConflictDetails {
  id: string;
  version: MemoryVersion;
}

/** `restore` replaces the current version; `keepBoth` adds the conflict's version as a new memory. */
export type ConflictChoice = 'restore' | 'keepBoth' | 'discard';

/** What is needed to undo a choice. */
export interface ConflictResolution {
  conflict: Conflict;
  /** The memory that the choice wrote, if any. */
  writtenMemoryId: string | null;
  /** The live version that the write replaced, if any. */
  replacedMemory: Memory | null;
}
