import { dotted, toggled } from '../lists';

test('toggling a choice adds it, and toggling it again removes it', () => {
  expect(toggled(['win'], 'loss')).toEqual(['win', 'loss']);
  expect(toggled(['win', 'loss'], 'loss')).toEqual(['win']);
});

test('a caption joins only the parts that are present', () => {
  expect(dotted('AAPL', null, false, '', 'Long stock')).toBe('AAPL · Long stock');
});
