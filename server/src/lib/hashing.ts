import { createHmac, hash } from 'node:crypto';

export function calculateHmac(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('hex');
}

export function calculateSha256(value: string): string {
  return hash('sha256', value);
}
