/** The fake image codec cannot decode a `name` that contains "corrupt". */
export function buildSourceImage(name = 'photo', captureDate?: string) {
  return { uri: `file:///cache/${name}.jpg`, captureDate, release: jest.fn() };
}

export function createFakePhotoPicker() {
  return {
    pickFromLibrary: jest.fn(async (_maxCount: number) => [buildSourceImage('library')]),
    takePhoto: jest.fn(async () => [buildSourceImage('camera')]),
    recoverPendingImages: jest.fn(async () => []),
  };
}
