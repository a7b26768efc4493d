export type Bytes = Uint8Array<ArrayBuffer>;

/** Writes a file from start to end through `append`. */
export type FillFile = (append: (bytes: Bytes) => Promise<void>) => Promise<void>;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  fill: FillFile;
}

/** Resolves alike whether the user kept the file or backed out. */
export type HandOver = () => Promise<void>;

export interface PickedFile {
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
  discard(): void;
}
