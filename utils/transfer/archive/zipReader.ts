import { inflateSync, strFromU8 } from 'fflate';

import { MAX_ARCHIVE_FILE_COUNT } from '@/constants/transfer';

import { ImportRefusedError } from '../errors';
import type { ByteSource } from './byteSource';

// Record layouts: PKWARE APPNOTE.TXT, section 4.3. fflate inflates, but has no random access.
const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const COMPRESSION = { stored: 0, deflated: 8 };
const MAX_DIRECTORY_BYTES = MAX_ARCHIVE_FILE_COUNT * 256;
const OPERATING_SYSTEM_FILE = /(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

/** `name` is a lookup key and a label only. It is never used as a path on the phone. */
export interface ArchiveFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export type Archive = ReadonlyMap<string, ArchiveFile>;

interface FileLocation {
  compression: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

export function hasZipSignature(leadingBytes: Uint8Array): boolean {
  return leadingBytes[0] === 0x50 && leadingBytes[1] === 0x4b && (leadingBytes[2] ?? 0xff) <= 5;
}

/** Reads the central directory alone; a file's bytes are read when its `read` is called. */
export async function openArchive(source: ByteSource): Promise<Archive> {
  try {
    const { offset, size, fileCount } = await locateCentralDirectory(source);
    if (fileCount > MAX_ARCHIVE_FILE_COUNT || size > MAX_DIRECTORY_BYTES) {
      throw new ImportRefusedError(
        'tooManyEntries',
        `The ZIP lists ${fileCount} files; the limit is ${MAX_ARCHIVE_FILE_COUNT}`,
      );
    }
    return parseCentralDirectory(source, await source.read(offset, size));
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new ImportRefusedError('damagedArchive', `The ZIP is incomplete or damaged: ${error.message}`);
  }
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function assertSignature(view: DataView, offset: number, signature: number): void {
  if (view.getUint32(offset, true) !== signature) {
    throw new RangeError(`expected signature 0x${signature.toString(16)}`);
  }
}

async function locateCentralDirectory(
  source: ByteSource,
): Promise<{ offset: number; size: number; fileCount: number }> {
  const tailSize = Math.min(source.size, ZIP64_LOCATOR.size + END_RECORD.size + END_RECORD.maxCommentSize);
  const tail = createView(await source.read(source.size - tailSize, tailSize));
  let endOffset = tailSize - END_RECORD.size;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset -= 1;
  if (endOffset < 0) throw new RangeError('no end of central directory record');

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = createView(await source.read(getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_SIZE));
    return { fileCount: getUint64(record, 32), size: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return {
    fileCount: tail.getUint16(endOffset + 10, true),
    size: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

function parseCentralDirectory(source: ByteSource, directory: Uint8Array): Archive {
  const view = createView(directory);
  const files = new Map<string, ArchiveFile>();
  let offset = 0;
  while (offset < directory.length) {
    assertSignature(view, offset, CENTRAL_HEADER.signature);
    const nameOffset = offset + CENTRAL_HEADER.size;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    const name = strFromU8(directory.subarray(nameOffset, extraOffset)).replace(/\\/g, '/');
    if (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) {
      throw new ImportRefusedError('encryptedArchive', `${name} in the ZIP is password-protected`);
    }
    if (!name.endsWith('/') && !OPERATING_SYSTEM_FILE.test(name)) {
      const location = parseFileLocation(
        view,
        offset,
        createView(directory.subarray(extraOffset, commentOffset)),
      );
      files.set(name, { name, size: location.size, read: () => readFileBytes(source, location) });
    }
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  return files;
}

/** A value too large for the header is in the ZIP64 extra field, in the order that is read here. */
function parseFileLocation(view: DataView, headerOffset: number, extraFields: DataView): FileLocation {
  let zip64Offset: number | undefined;
  const readValue = (fieldOffset: number): number => {
    const value = view.getUint32(headerOffset + fieldOffset, true);
    if (value !== ZIP64_PLACEHOLDER) return value;
    zip64Offset = zip64Offset === undefined ? findZip64Values(extraFields) : zip64Offset + 8;
    return getUint64(extraFields, zip64Offset);
  };
  return {
    compression: view.getUint16(headerOffset + 10, true),
    size: readValue(24),
    compressedSize: readValue(20),
    headerOffset: readValue(42),
  };
}

function findZip64Values(extraFields: DataView): number {
  let offset = 0;
  while (extraFields.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }
  return offset + 4;
}

async function readFileBytes(source: ByteSource, location: FileLocation): Promise<Uint8Array> {
  const { compression, size, compressedSize, headerOffset } = location;
  // Callers limit `size`. Deflate adds far less than this to incompressible data.
  if (compressedSize > size * 2 + 1024) {
    throw new RangeError(`compressedSize ${compressedSize} contradicts size ${size}`);
  }
  const header = createView(await source.read(headerOffset, LOCAL_HEADER.size));
  assertSignature(header, 0, LOCAL_HEADER.signature);
  const dataOffset =
    headerOffset + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  const data = await source.read(dataOffset, compressedSize);
  if (compression === COMPRESSION.stored) return data;
  // A fixed output buffer stops a file from inflating beyond its declared size.
  if (compression === COMPRESSION.deflated) return inflateSync(data, { out: new Uint8Array(size) });
  throw new RangeError(`compression method ${compression} is not supported`);
}
