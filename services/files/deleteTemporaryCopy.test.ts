import { deleteTemporaryCopy } from './deleteTemporaryCopy';

const mockDelete = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///app/cache/' } },
  File: jest.fn((uri) => ({ delete: () => mockDelete(uri) })),
}));

beforeEach(() => mockDelete.mockReset());

test.each([
  'file:///app/cache/ImagePicker/a.jpg',
  'file:///private/var/mobile/Containers/Shared/AppGroup/1/a.jpg',
])('deletes the copy %s', (uri) => {
  deleteTemporaryCopy(uri);

  expect(mockDelete).toHaveBeenCalledWith(uri);
});

test('leaves a file outside the app alone', () => {
  deleteTemporaryCopy('file:///storage/emulated/0/DCIM/a.jpg');

  expect(mockDelete).not.toHaveBeenCalled();
});

test('ignores a copy that no longer exists', () => {
  mockDelete.mockImplementation(() => {
    throw new Error('File does not exist');
  });

  expect(() => deleteTemporaryCopy('file:///app/cache/a.jpg')).not.toThrow();
});
