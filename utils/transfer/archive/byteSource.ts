/** Random access to the bytes of a file that can be larger than memory. */
export interface ByteSource {
  size: number;
  /** Returns up to `length` bytes from `offset`: fewer at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}
