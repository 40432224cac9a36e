import { strFromU8, unzipSync } from 'fflate';
import { createHash, randomUUID } from 'node:crypto';

import { memoryTable } from '@/services/database/tables';
import { exportJournal } from '@/store/transfer/exportJournal';
import { importJournal } from '@/store/transfer/importJournal';
import { buildPhoto } from '@/test/factories';

import { parseContent, toBytes } from './importFixtures';

export const HTML_OPTIONS = {
  language: 'en',
  title: 'My journal',
  formatDate: (date) => date,
  getCategoryName: ({ name }) => name,
};

export function buildControls(overrides = {}) {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}

/** Returns controls that cancel at the first progress report that counts something. */
export function buildCancellingControls() {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount > 0 && controller.abort(),
  };
}

export function buildPhotoFile(bytes = toBytes(randomUUID())) {
  return { photo: buildPhoto({ sha256: createHash('sha256').update(bytes).digest('hex') }), bytes };
}

/** Exports and returns the result with the bytes of each part. */
export async function runExport(
  { store, services },
  { controls = buildControls(), limits = undefined } = {},
) {
  const result = await store.dispatch(exportJournal(HTML_OPTIONS, controls, limits));
  return { ...result, zips: services.transferFiles.getExportedFiles() };
}

export async function runImport({ store }, content, controls = buildControls()) {
  return store.dispatch(importJournal(await parseContent(content), controls));
}

export function readZip(zip) {
  const files = unzipSync(zip);
  const readText = (name) => strFromU8(files[name]);
  return { files, readText, readJson: (name) => JSON.parse(readText(name)) };
}

export function listMemories({ services }) {
  return memoryTable.select(services.database, 'WHERE deletedAt IS NULL ORDER BY date, createdAt, id');
}
