type Release = () => void;

export interface DevicePorts {
  /** Hands a file to the share sheet, or downloads it in a browser. */
  shareFile(file: { name: string; type: string; bytes: Uint8Array }): Promise<void>;
  /** A browser with no share sheet copies the text instead. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  keepAwake(): Release;
  /** Holds off anything that would reload the app while a form has unsaved changes. */
  holdUnsaved(): Release;
}
