import type { FileSystem, PickedFile } from '../device/types';
import { withFileReader } from '../files/fileAccess';
import {
  detectFileKind,
  FILE_KIND_LABELS,
  FILE_SIGNATURE_LENGTH,
  type FileKind,
} from '../files/fileKind';
import { UserError } from '../models/errors';

export interface ImageFormat {
  fileKind: FileKind;
  extension: string;
  mimeType: string;
  /** JPEG would blur thin lines, and turn a transparent background black. */
  prefersPng: boolean;
}

const IMAGE_FORMATS: readonly ImageFormat[] = [
  { fileKind: 'jpeg', extension: 'jpg', mimeType: 'image/jpeg', prefersPng: false },
  { fileKind: 'heic', extension: 'heic', mimeType: 'image/heic', prefersPng: false },
  { fileKind: 'png', extension: 'png', mimeType: 'image/png', prefersPng: true },
  { fileKind: 'gif', extension: 'gif', mimeType: 'image/gif', prefersPng: true },
  { fileKind: 'webp', extension: 'webp', mimeType: 'image/webp', prefersPng: true },
  { fileKind: 'tiff', extension: 'tiff', mimeType: 'image/tiff', prefersPng: true },
];

const DEFAULT_ADVICE = 'Choose a JPEG or PNG image instead.';
const ADVICE_BY_KIND: Partial<Record<FileKind, string>> = {
  pdf: 'Export the page as a PNG or JPEG image, or take a screenshot of it, and add that.',
  cad: 'Export the drawing as a PNG or JPEG image, and add that.',
  zip: 'Extract or export the images in it, and add those.',
  video: 'Take a photo, or a screenshot of the video, and add that.',
  empty: 'Download or copy it again, and add the new copy.',
};

/** Throws a `UserError` that names the kind of any file that is not an image. */
export async function detectImageFormat(
  fileSystem: FileSystem,
  { uri, name }: PickedFile,
): Promise<ImageFormat> {
  const signature = await withFileReader(fileSystem, uri, (reader) =>
    reader.read(0, FILE_SIGNATURE_LENGTH),
  ).catch((cause: unknown) => {
    throw new UserError(`“${name}” could not be read. Choose it again.`, { cause });
  });
  const fileKind = detectFileKind(signature);
  const format = IMAGE_FORMATS.find((candidate) => candidate.fileKind === fileKind);
  if (format) return format;
  const advice = ADVICE_BY_KIND[fileKind] ?? DEFAULT_ADVICE;
  throw new UserError(
    `“${name}” is ${FILE_KIND_LABELS[fileKind]}, and the gallery holds images. ${advice}`,
  );
}
