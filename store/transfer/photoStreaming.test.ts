import { createHash, randomBytes } from 'node:crypto';

import { buildMemory } from '@/test/factories';
import { createByteSource } from '@/test/support/importFixtures';
import { startStore } from '@/test/support/startStore';
import { buildControls, buildPhotoFile, listMemories, runExport } from '@/test/support/transfer';
import { parseJournal } from '@/utils/transfer/parseJournal';

import { importJournal } from './importJournal';

const PHOTO_COUNT = 40;
const PHOTO_BYTES = 200_000;
const MAX_BUFFERED_BYTES = 2 * PHOTO_BYTES;

/** Tracks the bytes that have been read and not yet written. */
function createBufferGauge() {
  let bufferedBytes = 0;
  const gauge = {
    peakBytes: 0,
    recordRead(byteCount: number) {
      bufferedBytes += byteCount;
      gauge.peakBytes = Math.max(gauge.peakBytes, bufferedBytes);
    },
    recordWrite(byteCount: number) {
      bufferedBytes = Math.max(bufferedBytes - byteCount, 0);
    },
  };
  return gauge;
}

async function exportPhotos() {
  const photoFiles = Array.from({ length: PHOTO_COUNT }, () =>
    buildPhotoFile(Uint8Array.from(randomBytes(PHOTO_BYTES))),
  );
  const memories = photoFiles.map(({ photo }) => buildMemory({ photos: [photo] }));
  const application = await startStore({ isPremium: true, memories });
  const { documents, photos, transferFiles } = application.services;
  for (const { photo, bytes } of photoFiles) await photos.writePhoto(photo, bytes);

  const gauge = createBufferGauge();
  const { readBytes } = documents;
  const { createExportFile } = transferFiles;
  documents.readBytes = (path) => {
    gauge.recordRead(documents.getFileSize(path));
    return readBytes(path);
  };
  transferFiles.createExportFile = (name) => {
    const writer = createExportFile(name);
    function write(chunk) {
      gauge.recordWrite(chunk.length);
      writer.write(chunk);
    }
    return { ...writer, write };
  };
  const { zips } = await runExport(application);
  return { zip: zips[0], photos: photoFiles.map(({ photo }) => photo), peakBytes: gauge.peakBytes };
}

async function restorePhotos(zip) {
  const application = await startStore();
  const { documents } = application.services;
  const gauge = createBufferGauge();
  const { writeBytes } = documents;
  documents.writeBytes = async (path, bytes) => {
    await writeBytes(path, bytes);
    gauge.recordWrite(bytes.length);
  };
  const source = createByteSource(zip);
  function read(offset, length) {
    gauge.recordRead(length);
    return source.read(offset, length);
  }
  const journal = await parseJournal({ ...source, read }, 'export.zip', {});
  await application.store.dispatch(importJournal(journal, buildControls()));
  return { application, peakBytes: gauge.peakBytes };
}

test('export then restore keeps the counts and every hash', async () => {
  const { zip, photos } = await exportPhotos();

  const { application } = await restorePhotos(zip);

  const restoredHashes = [...application.services.documents.files.values()].map((bytes) =>
    createHash('sha256').update(bytes).digest('hex'),
  );
  expect(await listMemories(application)).toHaveLength(PHOTO_COUNT);
  expect(restoredHashes.sort()).toEqual(photos.map(({ sha256 }) => sha256).sort());
});

test('an export of 40 photos holds the bytes of at most two', async () => {
  const { peakBytes } = await exportPhotos();

  expect(peakBytes).toBeGreaterThanOrEqual(PHOTO_BYTES);
  expect(peakBytes).toBeLessThanOrEqual(MAX_BUFFERED_BYTES);
});

test('a restore of 40 photos holds the bytes of at most two', async () => {
  const { peakBytes } = await restorePhotos((await exportPhotos()).zip);

  expect(peakBytes).toBeGreaterThanOrEqual(PHOTO_BYTES);
  expect(peakBytes).toBeLessThanOrEqual(MAX_BUFFERED_BYTES);
});
