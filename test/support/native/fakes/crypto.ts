import { createHash, webcrypto } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA1: 'SHA-1', SHA256: 'SHA-256', SHA512: 'SHA-512' };
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' };

export const getRandomValues = (array) => webcrypto.getRandomValues(array);
export const getRandomBytes = (count) => getRandomValues(new Uint8Array(count));
export const digest = (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes);
export const digestStringAsync = async (algorithm, text, { encoding = 'hex' } = {}) =>
  createHash(algorithm).update(text).digest(encoding);
