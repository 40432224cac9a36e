import type { WidgetEntry } from '@/types/widgets';

import type { FileStore } from '../files/types';
import type { ImageCodec } from '../photos/types';
import type { ShowEntries, Widgets } from './types';

const THUMBNAIL_DIRECTORY = 'thumbnails';

/** iOS ends a widget that uses more than about 30 MB, and it decodes the photo of every entry. */
const MAX_THUMBNAIL_EDGE_PIXELS = 540;

export function getThumbnailPath(photoId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${photoId}.jpg`;
}

/** Returns widgets that keep in `files` a thumbnail for each photo of the current entries, and no other. */
export function createThumbnailWidgets(
  files: FileStore,
  codec: ImageCodec,
  showEntries: ShowEntries,
): Widgets {
  async function writeThumbnail(photoId: string, sourceUri: string | null): Promise<boolean> {
    if (files.hasFile(getThumbnailPath(photoId))) return true;
    if (sourceUri === null) return false;
    try {
      const { bytes } = await codec.encodeJpeg(sourceUri, MAX_THUMBNAIL_EDGE_PIXELS);
      await files.writeBytes(getThumbnailPath(photoId), bytes);
      return true;
    } catch {
      // The tile still has its text, and the next refresh tries again.
      return false;
    }
  }

  async function deleteUnusedThumbnails(entries: WidgetEntry[]): Promise<void> {
    const usedPaths = entries.flatMap(({ tile }) => (tile.photo ? [getThumbnailPath(tile.photo.id)] : []));
    for (const fileName of await files.listFileNames(THUMBNAIL_DIRECTORY)) {
      const path = `${THUMBNAIL_DIRECTORY}/${fileName}`;
      if (!usedPaths.includes(path)) await files.deleteFile(path);
    }
  }

  return {
    async publishEntries(entries, getPhotoUri) {
      const drawableEntries: WidgetEntry[] = [];
      for (const { startsAt, tile } of entries) {
        const hasThumbnail = tile.photo && (await writeThumbnail(tile.photo.id, getPhotoUri(tile.photo.id)));
        drawableEntries.push({ startsAt, tile: hasThumbnail ? tile : { ...tile, photo: null } });
      }
      await showEntries(drawableEntries);
      await deleteUnusedThumbnails(entries);
    },
  };
}
