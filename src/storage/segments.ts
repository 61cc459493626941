import { createPace } from '@domain/pace';
import type { Edit } from './rows';
import type { UserSpace } from './userSpace';

/** A stored list of edits. It is never changed, and its rows override those in lower numbers. */
export interface Segment {
  number: number;
  edits: readonly Edit[];
  /** Of each edit, in characters. */
  sizes: readonly number[];
}

export interface SegmentLog {
  /** Hands over each segment, oldest first. Resolves to those that were unreadable or made `take` throw. */
  read(take: (segment: Segment) => void): Promise<number[]>;
  /** Stores all the edits or none. */
  append(edits: readonly Edit[]): Promise<Segment[]>;
  remove(numbers: readonly number[]): Promise<void>;
}

/** Parsing this much fits in a frame or two. A larger row gets a segment to itself. */
const SEGMENT_SIZE = 128_000;

const segmentName = (number: number) => `segment:${number}`;

/** While this key exists, the segments from its number on are not yet part of the log. */
const unfinishedName = (number: number) => `unfinished:${number}`;

export function createSegmentLog(space: UserSpace): SegmentLog {
  let next = 1;
  let abandonedFrom: number | null = null;

  async function read(take: (segment: Segment) => void): Promise<number[]> {
    const names = await space.names();
    const numbers = numbersOf('segment', names);
    abandonedFrom = numbersOf('unfinished', names)[0] ?? null;
    next = Math.max((numbers.at(-1) ?? 0) + 1, abandonedFrom ?? 0);

    const unreadable: number[] = [];
    const pace = createPace();
    for (const number of numbers.filter((each) => each < (abandonedFrom ?? Infinity))) {
      await pace.rest(number / next);
      const text = await readText(space, segmentName(number));
      try {
        take(parseSegment(number, text));
      } catch {
        unreadable.push(number);
      }
    }
    return unreadable;
  }

  async function append(edits: readonly Edit[]): Promise<Segment[]> {
    await clearAbandoned();
    const first = next;
    const written: Segment[] = [];
    const pace = createPace();
    try {
      for (let from = 0; from < edits.length;) {
        await pace.rest(from / edits.length);
        const lines = linesOfOneSegment(edits, from);
        const to = from + lines.length;
        if (from === 0 && to < edits.length) await space.write(unfinishedName(first), '1');
        const number = next++;
        await space.write(segmentName(number), `[${lines.join(',\n')}]`);
        written.push({ number, edits: edits.slice(from, to), sizes: lines.map(lengthOf) });
        from = to;
      }
      if (written.length > 1) await space.remove([unfinishedName(first)]);
      return written;
    } catch (error) {
      abandonedFrom = first;
      // The next append tries again, and writes nothing until this has worked.
      await clearAbandoned().catch(() => undefined);
      throw error;
    }
  }

  async function clearAbandoned(): Promise<void> {
    const first = abandonedFrom;
    if (first === null) return;
    await remove(Array.from({ length: next - first }, (_, index) => first + index));
    await space.remove([unfinishedName(first)]);
    abandonedFrom = null;
  }

  function remove(numbers: readonly number[]): Promise<void> {
    return space.remove(numbers.map(segmentName));
  }

  return { read, append, remove };
}

/** Empty when this one value can't be read. It rejects when storage as a whole can't. */
async function readText(space: UserSpace, name: string): Promise<string> {
  for (let tries = 0; tries < 2; tries++) {
    try {
      return (await space.read(name)) ?? '';
    } catch {
      await space.read('format');
    }
  }
  return '';
}

function parseSegment(number: number, text: string): Segment {
  const edits = JSON.parse(text) as Edit[];
  const sizes = text.split('\n').map(lengthOf);
  if (edits.length !== sizes.length) throw new SyntaxError('A segment has one edit on each line');
  return { number, edits, sizes };
}

function linesOfOneSegment(edits: readonly Edit[], from: number): string[] {
  const lines: string[] = [];
  for (let index = from, size = 0; index < edits.length; index++) {
    const line = JSON.stringify(edits[index]);
    size += line.length;
    if (size > SEGMENT_SIZE && lines.length > 0) break;
    lines.push(line);
  }
  return lines;
}

function numbersOf(kind: 'segment' | 'unfinished', names: readonly string[]): number[] {
  return names
    .filter((name) => name.startsWith(`${kind}:`))
    .map((name) => Number(name.slice(kind.length + 1)))
    .sort((a, b) => a - b);
}

function lengthOf(line: string): number {
  return line.length;
}
