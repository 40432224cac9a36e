import alps from './photos/alps.jpg';
import autumn from './photos/autumn.jpg';
import desert from './photos/desert.jpg';
import dusk from './photos/dusk.jpg';
import field from './photos/field.jpg';
import forest from './photos/forest.jpg';
import lake from './photos/lake.jpg';
import night from './photos/night.jpg';
import sea from './photos/sea.jpg';
import snow from './photos/snow.jpg';

export const SAMPLE_PHOTO_ASSETS = { alps, autumn, desert, dusk, field, forest, lake, night, sea, snow };

export type SamplePhotoName = keyof typeof SAMPLE_PHOTO_ASSETS;
