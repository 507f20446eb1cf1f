export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

export interface FileReader {
  size: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends `bytes`. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Each method that creates a file also creates its parent directories and replaces an old file. */
export interface FileSystem {
  /** Ends with a slash. It can change between launches, so store only paths relative to it. */
  documentDirectoryUri: string;
  /** Ends with a slash. The operating system may empty it while the app is not running. */
  cacheDirectoryUri: string;
  /** Resolves to null when no file exists at `uri`. */
  getFileSize(uri: string): Promise<number | null>;
  /** Resolves to no entries when the directory does not exist. */
  listDirectory(uri: string): Promise<DirectoryEntry[]>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Writes the whole file or, when it rejects, no file. A string is written as UTF-8. */
  writeFile(uri: string, content: Uint8Array | string): Promise<void>;
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  removeFile(uri: string): Promise<void>;
  /** Removes the directory with its contents. Does nothing when it does not exist. */
  removeDirectory(uri: string): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  openWriter(uri: string): Promise<FileWriter>;
  getAvailableBytes(): Promise<number>;
}

/** A picker's copy of the user's file, in the cache directory. */
export interface PickedFile {
  uri: string;
  /** The name that the user knows. The name in `uri` is generated. */
  name: string;
}

export interface ImagePicker {
  /** Prompts when needed, and resolves to whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Resolves to null when the user cancels. */
  takePhoto(): Promise<PickedFile | null>;
  /** Resolves to no files when the user cancels. */
  pickImages(selectionLimit: number): Promise<PickedFile[]>;
  /** The photo that was taken while Android killed the app, if the system still has it. */
  getPendingPhoto(): Promise<PickedFile | null>;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface EncodeOptions {
  /** Bound on the longer side, in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  format: 'jpeg' | 'png';
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageProcessor {
  /** Writes an upright copy without metadata to the cache directory. Rejects for a non-image. */
  encodeImage(uri: string, options: EncodeOptions): Promise<EncodedImage>;
}

export interface PrintJob {
  html: string;
  /** Page size in points. The HTML draws its own margins. */
  pageWidth: number;
  pageHeight: number;
}

export interface Printer {
  /** Resolves to the URI of a PDF in the cache directory. The promise can hang. */
  printToFile(job: PrintJob): Promise<string>;
}

export interface Sharing {
  /** Resolves when the share sheet closes, also when the user cancels it. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface Haptics {
  playTap(): void;
}

export interface Clock {
  now(): Date;
}

export interface Locale {
  /** The ISO 3166 code of the phone's region, such as `US`. */
  getRegionCode(): string | null;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  storage: KeyValueStorage;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  imageProcessor: ImageProcessor;
  printer: Printer;
  sharing: Sharing;
  haptics: Haptics;
  clock: Clock;
  locale: Locale;
  /** Returns a unique ID of ASCII letters and digits, safe in file names, keys and routes. */
  generateId: () => string;
}
