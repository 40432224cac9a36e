import { Buffer } from 'buffer';

// jszip reads a file from a stream only if a global Buffer exists when it loads, and Hermes has none.
// Without streams, it would hold every photo of an export in memory.
globalThis.Buffer ??= Buffer;
