import { format } from 'date-fns/format';

import { truncateText } from '../text/truncateText';

// A file name holds 255 UTF-8 bytes, including the description and the date.
const MAX_NAME_LENGTH = 80;
const MAX_THREE_BYTE_NAME_LENGTH = 60;
const THREE_BYTE_CHARACTER = /[\u0800-\uffff]/;

const FALLBACK_NAME = 'Export';

/** Characters that a file system or a URI reserves, controls, and direction overrides. */
const UNSAFE_CHARACTERS =
  /[\u0000-\u001f\u007f-\u009f"#%*/:<>?[\\\]^`{|}\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;

export interface FileNameParts {
  /** The user's own text, such as a project name. */
  name: string;
  /** What the file is, such as `progress report`. */
  description?: string;
  date: Date;
  /** Without the dot. */
  extension: string;
}

/** Gives `Northgate High School progress report 2027-01-10.pdf`, valid on every platform. */
export function buildFileName({ name, description, date, extension }: FileNameParts): string {
  const cleanName = Array.from(name)
    .filter((character) => !LONE_SURROGATE.test(character))
    .join('')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+/, '');
  const maxLength = THREE_BYTE_CHARACTER.test(cleanName)
    ? MAX_THREE_BYTE_NAME_LENGTH
    : MAX_NAME_LENGTH;
  const safeName = truncateText(cleanName, maxLength).trim() || FALLBACK_NAME;
  const parts = [safeName, description, format(date, 'yyyy-MM-dd')];
  return `${parts.filter(Boolean).join(' ')}.${extension}`;
}
