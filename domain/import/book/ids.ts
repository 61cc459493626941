import { LIMITS } from '../../limits';
import { remembered } from '../../remembered';

// Stored ids are derived from these values, so neither can ever change.
const PRIME = (1n << 100n) - 15n;
const BASE = 0xb8d08f354179004c9b8d46d2bn;

const COUNTER_DIGITS = 5;
const WORD_BYTES = 8;

const encoder = new TextEncoder();
const bytes = new Uint8Array(2 * LIMITS.sourceKeyLength);
const words = new DataView(bytes.buffer);
const POWERS = Array.from({ length: bytes.length / WORD_BYTES }, (_, index) => getPower(index + 1));

/**
 * Returns the first 100 hash bits of a UUID, equal on every device for the same `sourceKey`. The legs and
 * executions that one import adds to one trade are numbered under the stem of its first fill.
 *
 * The hash is a polynomial modulo a prime, which takes a few native bigint operations. Without a JIT, the SHA-1
 * in `derivedId` would take several times as long as the rest of the import.
 */
export function deriveIdStem(sourceKey: string): string {
  const { written } = encoder.encodeInto(sourceKey, bytes);
  words.setBigUint64(written, 0n);
  let hash = 0n;
  for (let index = 0; index * WORD_BYTES < written; index++) {
    hash += words.getBigUint64(index * WORD_BYTES) * (POWERS[index] ?? 0n);
  }
  const hex = (hash % PRIME).toString(16).padStart(25, '0');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18)}`;
}

function getPower(exponent: number): bigint {
  return exponent === 0 ? 1n : (getPower(exponent - 1) * BASE) % PRIME;
}

export function numberedId(stem: string, number: number): string {
  return stem + counterText(number);
}

export function stemOf(id: string): string {
  return id.slice(0, -COUNTER_DIGITS);
}

const counterText = remembered((number: number) => number.toString(16).padStart(COUNTER_DIGITS, '0'));
