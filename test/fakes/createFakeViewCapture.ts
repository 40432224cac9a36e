export function createFakeViewCapture() {
  return { captureJpeg: jest.fn(async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)) };
}
