export const TRADER_COLORS = {
  background: '#13111a',
  card: '#1e1b27',
  field: '#2a2635',
  fieldOutline: '#2a2635',
  focusOutline: '#c3b2ff',
  outline: '#3d384a',
  cardOutline: '#2c2838',
  text: '#ece8f4',
  muted: '#aaa3ba',
  primary: '#c3b2ff',
  onPrimary: '#28106b',
  gain: '#55dba4',
  loss: '#ff8f8a',
  caution: '#ffbf7a',
  scrim: '#000000',
};

export type Colors = typeof TRADER_COLORS;

export const ADVENTURER_COLORS: Colors = {
  background: '#ecdfc0',
  card: '#f7eed7',
  field: '#e4d3ab',
  fieldOutline: '#b99f6c',
  // Not `primary`, which is too close to the `loss` outline of an invalid field.
  focusOutline: '#33230f',
  outline: '#b99f6c',
  cardOutline: '#b99f6c',
  text: '#33230f',
  muted: '#65502d',
  primary: '#8c2a1c',
  onPrimary: '#fff5df',
  gain: '#24602f',
  loss: '#9c2619',
  caution: '#7a4f00',
  scrim: '#24170a',
};

/** The roles that text and icons can take. */
export type Tone = 'text' | 'muted' | 'primary' | 'onPrimary' | 'gain' | 'loss' | 'caution';

export function tint(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
