import { remembered } from '../../remembered';
import type { Day } from '../../time/zone';
import { positiveDecimalSchema, tickerSchema, type Leg } from '../../trades/schema';
import { skipRow } from '../problems';
import { isPlainDay, readDay } from './dates';

/** What a fill traded. */
export interface Contract extends Pick<Leg, 'kind' | 'strike' | 'expiry'> {
  ticker: string;
  /** Equal for two fills, or a fill and a leg, on the same thing. */
  name: string;
  /** Its root carries the digit that marks a contract adjusted for a corporate action, as in GME1. */
  isAdjusted: boolean;
}

/** Option roots that differ from their underlying's ticker. */
const UNDERLYINGS = new Map(
  Object.entries({ SPXW: 'SPX', NDXP: 'NDX', RUTW: 'RUT', VIXW: 'VIX', BRKB: 'BRK.B', BFB: 'BF.B' }),
);

/** `SMR   260313C00015000`, or the short `.SMR260313C15`. */
const OCC = /^(?:[.-]|O:)?([A-Z][A-Z0-9./]{0,6}?)\s*(\d{6})([CP])(\d{1,8}(?:\.\d+)?)$/;
/** `ONDS 05/15/2026 10.00 P`, `ARKK 19SEP25 80 C` or `SOFI 11/28/2025 Put $26.00`. */
const SPELLED_OUT = /^(\S+) (\S+) (?:(C|P|CALL|PUT) \$?([\d,.]+)|\$?([\d,.]+) ?(C|P|CALL|PUT))$/;
const FUTURE = /^\.?\//;
const CUSIP = /^\d{3}[A-Z\d]{5}\d$|^[A-Z]\d{4}[A-Z\d]{3}\d$/;
const MONEY_MARKET_FUND = /^[A-Z]{3}XX$/;

export interface SymbolReader {
  /** Returns null when `text` is not a symbol. Skips the row of a future, a bond or a money-market fund. */
  parseSymbol(text: string): Contract | null;
  createOption(root: string, type: string, strike: string, expiry: Day | null): Contract | null;
}

/** Creates a reader for one file. It caches the roots, strikes and expiries that its symbols share. */
export function createSymbolReader(): SymbolReader {
  const parseExpiry = remembered((text: string) => readDay(text, () => 'monthFirst'));
  const parseOccExpiry = remembered((digits: string) => {
    const day = `20${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4)}`;
    return isPlainDay(day) ? day : parseExpiry(day);
  });
  const parseStrike = remembered((text: string) => positiveDecimalSchema.safeParse(text).data ?? null);
  const getOccStrikeText = remembered((digits: string) =>
    /^\d{8}$/.test(digits) ? `${digits.slice(0, 5)}.${digits.slice(5)}` : digits,
  );
  const parseRoot = remembered((root: string) => {
    const isAdjusted = /^[A-Z]+\d$/.test(root);
    return { ticker: parseTicker(underlyingOf(isAdjusted ? root.slice(0, -1) : root)), isAdjusted };
  });

  function createOption(root: string, type: string, strikeText: string, expiry: Day | null): Contract | null {
    const { ticker, isAdjusted } = parseRoot(root);
    const strike = parseStrike(strikeText);
    if (!ticker || !strike || !expiry) return null;
    return toContract(ticker, { kind: type[0] === 'C' ? 'call' : 'put', strike, expiry }, isAdjusted);
  }

  function parseSymbol(rawText: string): Contract | null {
    const upperCaseText = rawText.toUpperCase();
    const occ = OCC.exec(upperCaseText);
    if (occ) {
      const { 1: root = '', 2: date = '', 3: type = '', 4: digits = '' } = occ;
      return createOption(root, type, getOccStrikeText(digits), parseOccExpiry(date));
    }
    const text = upperCaseText.replace(/\s+/g, ' ');
    if (FUTURE.test(text)) skipRow({ reason: 'futures' });
    if (CUSIP.test(text) || MONEY_MARKET_FUND.test(text)) skipRow({ reason: 'otherAsset' });

    const spelled = SPELLED_OUT.exec(text);
    if (spelled) {
      const [, root = '', date = ''] = spelled;
      const strike = (spelled[4] ?? spelled[5] ?? '').replace(/,(?=\d{3})/g, '');
      return createOption(root, spelled[3] ?? spelled[6] ?? '', strike, parseExpiry(date));
    }
    const ticker = parseTicker(text);
    return ticker ? toContract(ticker, { kind: 'stock', strike: null, expiry: null }, false) : null;
  }

  return { parseSymbol, createOption };
}

function parseTicker(text: string): string | null {
  // Brokers write a share class as BRK B, BRK/B or BRK-B.
  const ticker = text.replace(/[ /](?=[A-Z]{1,3}$)|-(?=[A-Z]$)/, '.').replace(/^\$/, '');
  return /\s|\W$/.test(ticker) ? null : (tickerSchema.safeParse(ticker).data ?? null);
}

export function underlyingOf(root: string): string {
  return UNDERLYINGS.get(root) ?? root;
}

/** Identifies a contract across tickers. `Contract.name` does so only within one ticker. */
export function getContractKey({ ticker, name }: Contract): string {
  return `${ticker} ${name}`;
}

export function contractName({ kind, strike, expiry }: Pick<Leg, 'kind' | 'strike' | 'expiry'>): string {
  return kind === 'stock' ? kind : `${kind} ${strike} ${expiry}`;
}

function toContract(
  ticker: string,
  terms: Pick<Leg, 'kind' | 'strike' | 'expiry'>,
  isAdjusted: boolean,
): Contract {
  const { kind, strike, expiry } = terms;
  return { ticker, kind, strike, expiry, name: contractName(terms), isAdjusted };
}
