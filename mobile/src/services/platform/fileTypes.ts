export type Bytes = Uint8Array<ArrayBuffer>;

/** Writes a file from start to end through `append`. */
export type FillFile = (append: (bytes: Bytes) => Promise<void>) => Promise<void>;

export interface ReadableFile {
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
}

export interface PickedFile extends ReadableFile {
  discard(): void;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  fill: FillFile;
  /** Whether the file, read back from where it was saved, is what was written. */
  isWhole(saved: ReadableFile): Promise<boolean>;
}

/** Writes the file, and gives the last step, which resolves to the name that it got. */
export type Outlet = (file: OutgoingFile) => Promise<() => Promise<string>>;
