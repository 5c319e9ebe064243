export interface FileLocation {
  /** Identifies the content, such as `media-<id>`. One file is kept per key. */
  key: string;
  /** The name that the share sheet shows, with its extension. */
  fileName: string;
}

export interface StoredFile {
  /** Valid until the app exits: persist the `FileLocation`, never the URI. */
  uri: string;
  fileName: string;
}

export interface DownloadRequest extends FileLocation {
  url: string;
  headers?: Record<string, string>;
}

export class DownloadError extends Error {
  /** The HTTP status, or null after a network failure or a timeout. */
  readonly status: number | null;

  constructor(status: number | null) {
    super(
      status === null
        ? 'Download failed without an HTTP response'
        : `Download failed with HTTP status ${status}`,
    );
    this.name = 'DownloadError';
    this.status = status;
  }
}

/** App-private files that stay available offline. */
export interface Files {
  /**
   * Bypasses the API client, so `headers` must hold a fresh access token.
   * Rejects with `DownloadError`; the file stored under the key is then kept.
   */
  download(request: DownloadRequest): Promise<StoredFile>;
  /** Returns the file stored under `key`, or null. */
  find(key: string): Promise<StoredFile | null>;
  writeText(location: FileLocation, text: string): Promise<StoredFile>;
  /** Deletes every stored file. */
  clear(): Promise<void>;
}
