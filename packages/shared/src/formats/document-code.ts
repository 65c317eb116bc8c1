// Crockford's Base32 alphabet, which has no look-alike characters.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const DOCUMENT_CODE_LENGTH = 16;

/** 16 characters of 5 random bits each: 80 bits. `getRandomBytes` must be a CSPRNG. */
export function createDocumentCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  return Array.from(getRandomBytes(DOCUMENT_CODE_LENGTH), (byte) =>
    ALPHABET.charAt(byte % ALPHABET.length),
  ).join('');
}
