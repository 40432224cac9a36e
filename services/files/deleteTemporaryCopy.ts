import { File, Paths } from 'expo-file-system';

/** The iOS share extension copies files into the app group's container, which the system never empties. */
const APP_GROUP_PATH = '/Shared/AppGroup/';

/** Deletes a file that a picker or a share copied for the app. Any other `uri` can be the user's original. */
export function deleteTemporaryCopy(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri) && !uri.includes(APP_GROUP_PATH)) return;
  try {
    new File(uri).delete();
  } catch {
    // The system can remove a cached file at any time.
  }
}
