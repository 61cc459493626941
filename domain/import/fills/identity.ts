import { remembered } from '../../remembered';
import type { BrokerName } from '../brokers/types';
import type { Contract } from '../read/symbols';
import type { Fill } from './fill';

// Stored ids are derived from these values and from the fields below, so none of them can ever change.
const PRIME = (1n << 120n) - 119n;
const BASE = 0xb8d08f354179004c9b8d46d2a11cefn;
const SIDES = { buy: 1n, sell: 2n };

/**
 * Names each fill by what it traded, when, how much and at what price, so that every spelling of a file and
 * every device agree. Identical rows are separate fills, and are told apart by counting them.
 *
 * A name is a polynomial hash modulo a 120-bit prime: as wide as a random UUID, and a few native bigint steps
 * where the SHA-1 of `derivedId` would take longer than all the rest of an import on an engine with no JIT.
 */
export function createNamer(broker: BrokerName): (fill: Fill) => void {
  const tickerHash = remembered((ticker: string) => hashText(1n, `${broker} ${ticker} `));
  const contractHash = remembered(({ ticker, name }: Contract) => hashText(tickerHash(ticker), name));
  const counts = new Map<string, number>();
  const prefix = `${broker}:`;

  return (fill) => {
    const side = fill.side && !fill.event ? SIDES[fill.side] : 0n;
    const traded = (contractHash(fill.contract) + side) * BASE + BigInt(fill.when.stamp);
    const id = toUuid((traded * BASE + fill.quantity) * BASE + fill.price);
    const earlier = counts.get(id) ?? 0;
    counts.set(id, earlier + 1);
    fill.id = earlier === 0 ? id : followingId(id, -BigInt(earlier));
    fill.sourceKey = prefix + fill.id;
  };
}

/** Another id that follows from an id, and differs for each `variant`. */
export function followingId(id: string, variant: bigint): string {
  return toUuid((BigInt(`0x${id.replace(/-/g, '')}`) + 1n) * BASE + variant);
}

function hashText(seed: bigint, text: string): bigint {
  let hash = seed;
  for (let at = 0; at < text.length; at += 3) {
    const three =
      text.charCodeAt(at) * 2 ** 32 +
      (text.charCodeAt(at + 1) || 0) * 2 ** 16 +
      (text.charCodeAt(at + 2) || 0);
    hash = ((hash + BigInt(three)) * BASE) % PRIME;
  }
  return hash;
}

function toUuid(value: bigint): string {
  const hex = ((value * BASE) % PRIME).toString(16).padStart(30, '0');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18)}`;
}
