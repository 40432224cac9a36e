import { Buffer } from 'buffer';
import { Directory, Paths } from 'expo-file-system';
import { createElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetEntry } from '@/types/widgets';
import { getCurrentTile } from '@/utils/widgetEntries';

import { systemClock } from '../clock/systemClock';
import { createFileStore } from '../files/createFileStore';
import type { FileStore } from '../files/types';
import { imageCodec } from '../photos/imageCodec';
import { AndroidMemoryWidget } from './AndroidMemoryWidget';
import { createThumbnailWidgets, getThumbnailPath } from './thumbnails';
import type { Widgets } from './types';
import widgetNames from './widgetNames.json';

const ENTRIES_PATH = 'entries.json';

function openWidgetFiles(): FileStore {
  return createFileStore(new Directory(Paths.document, 'widgets'));
}

async function readFile(files: FileStore, path: string): Promise<Buffer | null> {
  return files.hasFile(path) ? Buffer.from(await files.readBytes(path)) : null;
}

/** Android has no timeline, so each update draws the stored entry that is current. */
async function renderCurrentTile({ width, height }: WidgetInfo): Promise<WidgetRepresentation> {
  const files = openWidgetFiles();
  const entries: WidgetEntry[] = JSON.parse((await readFile(files, ENTRIES_PATH))?.toString() ?? '[]');
  const tile = getCurrentTile(entries, systemClock.now());
  const thumbnail = tile.photo && (await readFile(files, getThumbnailPath(tile.photo.id)));
  const props = { tile, width, height, thumbnailBase64: thumbnail?.toString('base64') };
  return {
    light: createElement(AndroidMemoryWidget, { ...props, colorScheme: 'light' }),
    dark: createElement(AndroidMemoryWidget, { ...props, colorScheme: 'dark' }),
  };
}

export function createAndroidWidgets(): Widgets {
  const files = openWidgetFiles();
  return createThumbnailWidgets(files, imageCodec, async (entries) => {
    await files.writeBytes(ENTRIES_PATH, Buffer.from(JSON.stringify(entries)));
    for (const widgetName of Object.values(widgetNames.android)) {
      await requestWidgetUpdate({ widgetName, renderWidget: renderCurrentTile });
    }
  });
}

/** Android runs this task without the app's screens, so an entry point must call this while it is evaluated. */
export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderCurrentTile(widgetInfo)),
  );
}
