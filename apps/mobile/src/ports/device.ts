type Release = () => void;

export interface Download {
  name: string;
  type: string;
  url: string;
  /** These two go unused in a browser, which shows and cancels its own downloads. */
  onProgress: (bytes: number) => void;
  signal: AbortSignal;
}

export interface DevicePorts {
  /** Hands a file to the share sheet, or downloads it in a browser. */
  shareFile(file: { name: string; type: string; bytes: Uint8Array }): Promise<void>;
  /** The same for a file on the server, which is never held in memory. A browser only begins the download. */
  shareDownload(download: Download): Promise<'shared' | 'downloading'>;
  /** Removes the copies that were made for the share sheet. */
  clearShared: () => Promise<void>;
  /** A browser with no share sheet copies the text instead. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  keepAwake(): Release;
  /** Holds off anything that would reload the app while a form has unsaved changes. */
  holdUnsaved(): Release;
}
