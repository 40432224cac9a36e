export interface SharedFile {
  uri: string;
  /** The last segment of `uri` on a phone. */
  name: string;
  mimeType: string;
}

/** Each method resolves when the sheet closes, whether or not the user chose a target. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
