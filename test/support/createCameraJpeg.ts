import sharp from 'sharp';

const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '37/1 21/1 0/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '23/1 28/1 0/1',
};

/** Returns a Playwright file payload: a 4032×3024 JPEG with orientation 6 and GPS tags, taken on 2022-06-14. */
export async function createCameraJpeg() {
  const buffer = await sharp('dev/journals/photos/sea.jpg')
    .rotate(270)
    .resize(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExif({ IFD2: { DateTimeOriginal: '2022:06:14 23:45:10' }, IFD3: GPS_TAGS })
    .jpeg()
    .toBuffer();
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}
