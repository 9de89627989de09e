export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileService {
  /** Opens the share sheet. Resolves on cancellation too. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Resolves to null on cancellation. */
  pickFile: () => Promise<PickedFile | null>;
}
