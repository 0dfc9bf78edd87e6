import { createHmac, hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function calculateHmac(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('hex');
}

export function calculateSha256(value: string): string {
  return hash('sha256', value);
}

/** Returns 256 random bits as URL-safe text. */
export function createRandomToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}
