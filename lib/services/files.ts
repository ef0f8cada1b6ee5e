export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Files {
  /** Returns a local file as a part that `FormData` can upload. */
  openUpload(uri: string): Promise<Blob>;
  deleteFile(uri: string): Promise<void>;
  /** Opens the share sheet. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Opens the share sheet for the PNG at `uri`. */
  shareImage(uri: string): Promise<void>;
}
