import type { ThemeName } from '@domain/settings';

/** Labels put a themed term in brackets, as in `Log [trade]`. Trader keeps the word and Adventurer takes these. */
const ADVENTURER_TERMS: Record<string, string> = {
  Trade: 'Quest',
  Trades: 'Quests',
  trade: 'quest',
  trades: 'quests',
  'P&L': 'Gold',
  'Net P&L': 'Gold',
  Credit: 'Scroll',
  Credits: 'Scrolls',
  credit: 'scroll',
  credits: 'scrolls',
  Level: 'Rank',
  level: 'rank',
};

interface Labels {
  [key: string]: string | Labels;
}

/** Words a tree of labels in one theme's terms. Users' text is filled in later, so it is never reworded. */
export function inTermsOf(theme: ThemeName, labels: Labels): Labels {
  const word = (bracketed: string, term: string) =>
    theme === 'trader' ? term : (ADVENTURER_TERMS[term] ?? bracketed);
  return Object.fromEntries(
    Object.entries(labels).map(([key, label]) => [
      key,
      typeof label === 'string' ? label.replace(/\[(.+?)\]/g, word) : inTermsOf(theme, label),
    ]),
  );
}
