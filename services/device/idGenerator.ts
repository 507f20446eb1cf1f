import { getRandomValues } from 'expo-crypto';
import { customRandom } from 'nanoid';

const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 16;
/** One native call supplies about 150 IDs. An import needs up to 20,000. */
const BUFFER_LENGTH = 4096;

/** Hermes has no `crypto.getRandomValues`, so nanoid takes its bytes from expo-crypto. */
export function createRandomIdGenerator(): () => string {
  const buffer = new Uint8Array(BUFFER_LENGTH);
  let offset = BUFFER_LENGTH;
  const generateId = customRandom(ID_ALPHABET, ID_LENGTH, (byteCount) => {
    if (offset + byteCount > BUFFER_LENGTH) {
      getRandomValues(buffer);
      offset = 0;
    }
    offset += byteCount;
    return buffer.subarray(offset - byteCount, offset);
  });
  // nanoid reads a first argument as the length, and `Array.from` or `map` would pass one.
  return () => generateId();
}
