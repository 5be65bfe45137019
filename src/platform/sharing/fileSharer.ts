export interface SharedFile {
  fileName: string;
  mimeType: 'application/pdf' | 'application/zip' | 'image/png';
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileSharer {
  /** Opens the system share sheet for `file`. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary copies that sharing left on the phone. */
  deleteSharedFiles(): void;
}
