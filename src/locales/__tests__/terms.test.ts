import { i18n, LANGUAGES } from '..';

jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.' }] }));

const TRADER_TERM = /\b(trade[sdr]?|traders|P&Ls?|credits?|levels?)\b/i;

/** The theme's own name, an option's net credit and the title of a broker's report section are not themed. */
const UNTHEMED_KEYS = [
  'settings.themes.trader',
  'trade.net.credit',
  'trade.net.running.credit',
  'trade.net.side.credit',
  'transfer.import.guide.ibkr',
];

function flattenLabels(labels, prefix = '') {
  return Object.entries(labels).flatMap(([key, label]) =>
    typeof label === 'string' ? [[prefix + key, label]] : flattenLabels(label, `${prefix}${key}.`),
  );
}

/** Returns the keys whose text in `theme` matches `pattern`, ignoring the names of interpolated values. */
function findKeys(theme, pattern) {
  return flattenLabels(i18n.getResourceBundle(LANGUAGES[theme], 'translation'))
    .filter(([, text]) => pattern.test(text.replace(/{{.+?}}/g, '')))
    .map(([key]) => key)
    .sort();
}

test('no Adventurer label says Trade, P&L, Credit or Level', () => {
  expect(findKeys('adventurer', TRADER_TERM)).toEqual(UNTHEMED_KEYS);
});

test('no Trader label says Quest, Gold, Scroll or Rank', () => {
  expect(findKeys('trader', /\b(quests?|gold|scrolls?|ranks?)\b/i)).toEqual([]);
});

test.each(['trader', 'adventurer'])('no %s label keeps the brackets of a themed term', (theme) => {
  expect(findKeys(theme, /[[\]]/)).toEqual([]);
});

test.each([
  ['common.tradeCount', 1, '1 quest'],
  ['common.tradeCount', 2, '2 quests'],
  ['ai.cost', 1, '1 scroll'],
  ['ai.cost', 2, '2 scrolls'],
])('%s with count %i reads "%s" in Adventurer', (key, count, expected) => {
  expect(i18n.t(key, { count, lng: LANGUAGES.adventurer })).toBe(expected);
});

test("a user's own text is not reworded", () => {
  expect(i18n.t('common.remove', { name: '[trade]', lng: LANGUAGES.adventurer })).toBe('Remove [trade]');
});
