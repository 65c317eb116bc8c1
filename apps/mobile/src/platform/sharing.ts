export interface NamedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ShareService {
  /** Always true on phones; in a browser, true where the Web Share API takes this file. */
  canShareFile(file: NamedFile): boolean;
  /** Opens the share sheet. It resolves on cancel too, so callers never report "sent". */
  shareFile(file: NamedFile): Promise<void>;
  /** Downloads the file in a browser; opens the share sheet, which offers saving, on phones. */
  saveFile(file: NamedFile): Promise<void>;
  canShareText(): boolean;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

interface PickedFile {
  fileName: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** A CSV or XLSX file; null when the user cancelled. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}
