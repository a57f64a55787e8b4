import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the hexadecimal HMAC-SHA-256 of `parts`. It is a valid document id. */
export function createKeyedHash(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
}

/** Compares two results of `createKeyedHash` in constant time. */
export function areHashesEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(first), Buffer.from(second));
}
