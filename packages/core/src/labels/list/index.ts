import additives from './additives';
import cleansers from './cleansers';
import colors from './colors';
import conditioners from './conditioners';
import emollients from './emollients';
import emulsifiers from './emulsifiers';
import extracts from './extracts';
import moisture from './moisture';
import oils from './oils';
import polymers from './polymers';
import proteins from './proteins';
import scents from './scents';
import silicones from './silicones';
import solvents from './solvents';

/** The reference list, one ingredient a line. docs/labels.md describes the format and credits the sources. */
export const LIST = [
  additives,
  cleansers,
  colors,
  conditioners,
  emollients,
  emulsifiers,
  extracts,
  moisture,
  oils,
  polymers,
  proteins,
  scents,
  silicones,
  solvents,
].join('');
