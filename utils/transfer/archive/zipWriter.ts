import './installBuffer';

import JSZip from 'jszip';

import { MEBIBYTE } from '@/constants/transfer';

import { yieldToEventLoop } from '../checkpoint';

/** jszip compresses a chunk synchronously, so the UI gets a turn between chunks. */
const CHUNK_BYTES = MEBIBYTE;

export interface ZipInput {
  name: string;
  /** Called when the file's turn comes, so that one file is in memory at a time. */
  read(): Promise<Uint8Array>;
  isCompressible: boolean;
}

type StreamListener = (bytes?: Uint8Array) => void;

/** The part of a Node.js readable stream that jszip uses. It reads nothing until first resumed. */
class LazyFileStream {
  private readonly listeners = new Map<string, StreamListener>();
  private hasStarted = false;

  constructor(
    private readonly input: ZipInput,
    private readonly onError: (error: unknown) => void,
  ) {}

  on(eventName: string, listener: StreamListener): this {
    this.listeners.set(eventName, listener);
    return this;
  }

  pause(): void {}

  resume(): void {
    if (this.hasStarted) return;
    this.hasStarted = true;
    this.emitContent().catch(this.onError);
  }

  private async emitContent(): Promise<void> {
    const bytes = await this.input.read();
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      if (offset > 0) await yieldToEventLoop();
      this.listeners.get('data')?.(bytes.subarray(offset, offset + CHUNK_BYTES));
    }
    this.listeners.get('end')?.();
  }
}

/** Streams a ZIP of `inputs` to `writeChunk`. Stops and rejects when a read or a write throws. */
export function writeZip(
  inputs: ZipInput[],
  modifiedAt: Date,
  writeChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const zip = new JSZip();
    let hasFailed = false;
    const handleError = (error: unknown): void => {
      hasFailed = true;
      output.pause();
      reject(error);
    };
    for (const input of inputs) {
      const stream = new LazyFileStream(input, handleError) as unknown as NodeJS.ReadableStream;
      zip.file(input.name, stream, {
        binary: true,
        date: modifiedAt,
        createFolders: false,
        compression: input.isCompressible ? 'DEFLATE' : 'STORE',
      });
    }
    // Without `streamFiles`, sizes precede each file's data, which every unzip tool accepts.
    const output = zip.generateInternalStream({ type: 'uint8array' });
    output
      .on('data', (chunk) => {
        try {
          if (!hasFailed) writeChunk(chunk);
        } catch (error) {
          handleError(error);
        }
      })
      .on('error', handleError)
      .on('end', resolve)
      .resume();
  });
}
