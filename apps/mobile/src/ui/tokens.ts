const light = {
  background: '#FBF5EE',
  card: '#FFFFFF',
  soft: '#F3E7DA',
  /** The empty part of a bar or ring. */
  track: '#EADACA',
  /** The edge of a control that has no other sign of being one. */
  outline: '#9C8779',
  text: '#2B1A14',
  quiet: '#6B554A',
  primary: '#5B2445',
  onPrimary: '#FFFFFF',
  accent: '#A3431F',
  /** The plum feature card, which stays dark in both schemes. */
  hero: '#5B2445',
  onHero: '#FFFFFF',
  gold: '#F0C66B',
  good: '#1F6143',
  goodFill: '#E1F1E6',
  caution: '#7A4E00',
  cautionFill: '#FCEFD0',
  avoid: '#9E2A2B',
  avoidFill: '#FBE3E0',
  scrim: '#1B121499',
};

export type Color = keyof typeof light;

const dark: Record<Color, string> = {
  background: '#1B1214',
  card: '#281C1F',
  soft: '#36262A',
  track: '#523D42',
  outline: '#84706F',
  text: '#F7EDE4',
  quiet: '#C4AFA3',
  primary: '#EBB3D3',
  onPrimary: '#2B1020',
  accent: '#F2A07B',
  hero: '#4E1F3B',
  onHero: '#FFFFFF',
  gold: '#F0C66B',
  good: '#8FD9AE',
  goodFill: '#17301F',
  caution: '#F0C66B',
  cautionFill: '#382A0E',
  avoid: '#FFABA3',
  avoidFill: '#42191A',
  scrim: '#000000B3',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** Pairs of text and fill for badges and notices. */
export const tones = {
  neutral: { ink: 'text', fill: 'soft' },
  good: { ink: 'good', fill: 'goodFill' },
  caution: { ink: 'caution', fill: 'cautionFill' },
  avoid: { ink: 'avoid', fill: 'avoidFill' },
} as const;
export type Tone = keyof typeof tones;

export type Space = 0 | 4 | 8 | 12 | 16 | 20 | 24 | 32;

export const radius = { small: 12, card: 16, sheet: 24, pill: 28 };

/** The smallest thing that a thumb can hit. */
export const TARGET = 44;

/** Widths of the centered column on a wide window. */
export const COLUMN = { normal: 560, wide: 960 };
