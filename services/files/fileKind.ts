export type FileKind =
  | 'empty'
  | 'pdf'
  | 'zip'
  | 'legacyOffice'
  | 'jpeg'
  | 'png'
  | 'gif'
  | 'webp'
  | 'tiff'
  | 'heic'
  | 'video'
  | 'cad'
  | 'unknown';

/** `detectFileKind` reads no more than this many bytes from the start of a file. */
export const FILE_SIGNATURE_LENGTH = 16;

/** Each pattern matches the first bytes, read as one character per byte. The first match wins. */
const SIGNATURES: readonly [FileKind, RegExp][] = [
  ['empty', /^$/],
  ['pdf', /^%PDF-/],
  ['zip', /^PK(\x03\x04|\x05\x06)/],
  ['legacyOffice', /^\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1/],
  ['jpeg', /^\xFF\xD8\xFF/],
  ['png', /^\x89PNG/],
  ['gif', /^GIF8[79]a/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['tiff', /^(II\*\0|MM\0\*)/],
  ['heic', /^\0[^]{3}ftyp(hei[cmsx]|hev[cx]|mif1|msf1|avif)/],
  ['video', /^\0[^]{3}ftyp/],
  ['cad', /^AC10\d\d\0/],
];

/** Completes the sentence "This file is …". */
export const FILE_KIND_LABELS: Record<FileKind, string> = {
  empty: 'empty',
  pdf: 'a PDF',
  zip: 'a ZIP archive or an Office document',
  legacyOffice: 'an older Office document',
  jpeg: 'a JPEG image',
  png: 'a PNG image',
  gif: 'a GIF image',
  webp: 'a WebP image',
  tiff: 'a TIFF image',
  heic: 'a HEIC image',
  video: 'a video',
  cad: 'a CAD drawing',
  unknown: 'of an unknown kind',
};

/** Identifies a file by its content, since Android labels files inconsistently. Text is `unknown`. */
export function detectFileKind(bytes: Uint8Array): FileKind {
  const signature = String.fromCharCode(...bytes.subarray(0, FILE_SIGNATURE_LENGTH));
  return SIGNATURES.find(([, pattern]) => pattern.test(signature))?.[0] ?? 'unknown';
}
