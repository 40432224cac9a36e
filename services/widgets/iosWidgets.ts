import { Directory } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import { createFileStore } from '../files/createFileStore';
import { imageCodec } from '../photos/imageCodec';
import { IosMemoryWidget } from './IosMemoryWidget';
import { createThumbnailWidgets, getThumbnailPath } from './thumbnails';
import type { Widgets } from './types';
import widgetNames from './widgetNames.json';

export function createIosWidgets(): Widgets {
  const widget = createWidget(widgetNames.ios, IosMemoryWidget);
  const files = createFileStore(new Directory(widgetsDirectory));

  return createThumbnailWidgets(files, imageCodec, async (entries) =>
    widget.updateTimeline(
      entries.map(({ startsAt, tile: { photo, ...texts } }) => ({
        date: new Date(startsAt),
        // The timeline is stored in UserDefaults, which cannot hold null.
        props: { ...texts, photoUri: photo ? files.getUri(getThumbnailPath(photo.id)) : '' },
      })),
    ),
  );
}
