import { remembered } from './remembered';

/** Memoizes `compute` by object identity. Trades and journals are immutable, so a result is never stale. */
export function oncePer<K extends object, V>(compute: (key: K) => V): (key: K) => V {
  return remembered(compute, new WeakMap<K, V>());
}
