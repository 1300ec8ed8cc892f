export const STYLE_PRESETS: Record<string, readonly string[]> = {
  'Worn out': [
    'Wash and go',
    'Twist-out',
    'Braid-out',
    'Bantu knot-out',
    'Afro',
    'Puff',
    'Finger coils',
    'Perm rod set',
    'Flexi rod set',
    'Frohawk',
  ],
  Twists: [
    'Two-strand twists',
    'Mini twists',
    'Flat twists',
    'Senegalese twists',
    'Marley twists',
    'Passion twists',
    'Spring twists',
  ],
  Braids: [
    'Box braids',
    'Knotless braids',
    'Cornrows',
    'Mini braids',
    'Feed-in braids',
    'Fulani braids',
    'Boho braids',
    'Crochet braids',
    'Halo braid',
  ],
  Locs: ['Faux locs', 'Butterfly locs', 'Soft locs', 'Starter locs'],
  'Tucked away': ['Bantu knots', 'Bun', 'Roll and tuck', 'African threading', 'Wig', 'Sew-in'],
  Smoothed: ['Silk press', 'Blowout', 'Roller set', 'Sleek ponytail'],
};

/** Offered first, after her own. */
export const COMMON_STYLES = [
  'Twist-out',
  'Wash and go',
  'Box braids',
  'Knotless braids',
  'Cornrows',
  'Mini twists',
];
