import { getCaptureDate } from './exif';

test.each([
  [{ DateTimeOriginal: '2019:12:31 23:59:59', OffsetTimeOriginal: '-08:00' }, '2019-12-31'],
  [{ DateTimeOriginal: '2019-08-03T10:00:00' }, '2019-08-03'],
  [{ DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: '2004:02:29 08:00:00' }, '2004-02-29'],
  [{ DateTimeOriginal: '    :  :     :  :  ' }, undefined],
  [{ DateTime: '2024:01:01 10:00:00' }, undefined],
  [null, undefined],
])('getCaptureDate(%j) is %s', (exif, expectedDate) => {
  expect(getCaptureDate(exif)).toBe(expectedDate);
});
