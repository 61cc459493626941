import { LIMITS } from '../../limits';
import { remembered } from '../../remembered';

// Stored ids are derived from these values, so neither can ever change.
const PRIME = (1n << 120n) - 119n;
const BASE = 0xb8d08f354179004c9b8d46d2a11cefn;

const COUNTER_DIGITS = 5;

const encoder = new TextEncoder();
const bytes = new Uint8Array(2 * LIMITS.sourceKeyLength);
const words = new DataView(bytes.buffer);

/**
 * The first 100 bits of a UUID, the same on every device for the same source key. What one import adds to one
 * trade is numbered under the stem of its first fill.
 *
 * It is a polynomial hash modulo a prime, which takes a few native bigint steps. With no JIT, the SHA-1 behind
 * `derivedId` would take several times as long as all the rest of an import.
 */
export function idStemFor(sourceKey: string): string {
  const { written } = encoder.encodeInto(sourceKey, bytes);
  words.setBigUint64(written, 0n);
  let hash = 0n;
  for (let at = 0; at < written; at += 8) hash = (hash + words.getBigUint64(at)) * BASE;

  const hex = (hash % PRIME).toString(16).padStart(30, '0');
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(12, 15)}`,
    `8${hex.slice(15, 18)}`,
    hex.slice(18, 25),
  ].join('-');
}

export function numberedId(stem: string, number: number): string {
  return stem + counterText(number);
}

export function stemOf(id: string): string {
  return id.slice(0, -COUNTER_DIGITS);
}

const counterText = remembered((number: number) => number.toString(16).padStart(COUNTER_DIGITS, '0'));
