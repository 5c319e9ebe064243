import type { StoredFile } from './files';

/** Opens the system's share sheet. Dismissing the sheet is not an error. */
export interface Sharing {
  /** `message` must contain any link; `title` is the subject of a mail. */
  shareText(content: { title: string; message: string }): Promise<void>;
  shareFile(file: StoredFile, mimeType: string): Promise<void>;
}
