import { strFromU8, unzipSync } from 'fflate';

import { buildZip, createByteSource, toBytes } from '@/test/support/importFixtures';

import { openArchive } from './zipReader';
import { writeZip } from './zipWriter';

/** Files `a` and `b`, written by Python's zipfile with every size and offset in ZIP64 fields. */
const ZIP64_BASE64 = [
  'UEsDBC0AAAAAAAAAIQBX7nGS//////////8BABQAYQEAEAAFAAAAAAAAAAUAAAAAAAAAZmlyc3RQSwMELQAAAAAAAA',
  'AhAGkRH7b//////////wEAFABiAQAQAAYAAAAAAAAABgAAAAAAAABzZWNvbmRQSwECLQMtAAAAAAAAACEAV+5xkv//',
  '////////AQAUAAAAAAAAAAAAgAEAAAAAYQEAEAAFAAAAAAAAAAUAAAAAAAAAUEsBAi0DLQAAAAAAAAAhAGkRH7b///',
  '///////wEAHAAAAAAAAAAAAIAB/////2IBABgABgAAAAAAAAAGAAAAAAAAADgAAAAAAAAAUEsGBiwAAAAAAAAALQAt',
  'AAAAAAAAAAAAAgAAAAAAAAACAAAAAAAAAI4AAAAAAAAAcQAAAAAAAABQSwYHAAAAAP8AAAAAAAAAAQAAAFBLBQYAAA',
  'AAAgACAI4AAABxAAAAAAA=',
].join('');

describe('openArchive', () => {
  test('reads a ZIP64 archive', async () => {
    const archive = await openArchive(createByteSource(Buffer.from(ZIP64_BASE64, 'base64')));

    expect(strFromU8(await archive.get('b').read())).toBe('second');
  });

  test('leaves out directories and the files that macOS adds', async () => {
    const zip = buildZip({ 'a/': '', 'a/b.json': '{}', 'a/._b.json': '', '__MACOSX/c': '', '.DS_Store': '' });

    expect([...(await openArchive(createByteSource(zip))).keys()]).toEqual(['a/b.json']);
  });

  test('inflates no more than the declared size', async () => {
    const zip = Buffer.from(buildZip({ a: 'x'.repeat(100_000) }));
    zip.writeUInt32LE(10, zip.indexOf('PK\x01\x02') + 24);

    const archive = await openArchive(createByteSource(zip));

    expect(await archive.get('a').read()).toHaveLength(10);
  });
});

describe('writeZip', () => {
  const buildInput = (name, read = async () => toBytes(name)) => ({
    name,
    read,
    isCompressible: name.endsWith('.json'),
  });

  test('writes an archive that another library reads', async () => {
    const chunks = [];

    await writeZip([buildInput('a.json'), buildInput('photos/b.jpg')], new Date(), (chunk) =>
      chunks.push(chunk),
    );

    const files = unzipSync(Buffer.concat(chunks));
    expect(Object.values(files).map((bytes) => strFromU8(bytes))).toEqual(['a.json', 'photos/b.jpg']);
  });

  test('writes each file before it reads the next', async () => {
    const events = [];
    const read = async () => {
      events.push('read');
      return new Uint8Array(1_000);
    };

    await writeZip([buildInput('a', read), buildInput('b', read)], new Date(), (chunk) => {
      if (chunk.length === 1_000) events.push('write');
    });

    expect(events).toEqual(['read', 'write', 'read', 'write']);
  });

  test('reads no further file after a write fails', async () => {
    const readSecondFile = jest.fn();
    const writeChunk = () => {
      throw new Error('ENOSPC');
    };

    await expect(
      writeZip([buildInput('a'), buildInput('b', readSecondFile)], new Date(), writeChunk),
    ).rejects.toThrow('ENOSPC');
    expect(readSecondFile).not.toHaveBeenCalled();
  });
});
