export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Files {
  /** Opens the photo picker. Returns the URI of a temporary copy, or null when the user cancels. */
  pickImage(): Promise<string | null>;
  /** Returns a local file as a part that `FormData` can upload. */
  openUpload(uri: string): Promise<Blob>;
  deleteFile(uri: string): Promise<void>;
  /** Opens the share sheet. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Opens the share sheet for a message. */
  shareText(message: string): Promise<void>;
  /** Opens the share sheet for an image. */
  shareImage(pngBase64: string): Promise<void>;
  /** Deletes the copies that `shareTextFile` and `shareImage` left in the cache. */
  deleteSharedFiles(): Promise<void>;
}
