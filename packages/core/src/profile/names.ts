import type { CurlPattern, Goal, Journey, Porosity, ProteinAnswer } from './schema';

export const CURL_NAMES: Record<CurlPattern, string> = {
  '3A': 'Loose loops',
  '3B': 'Springy ringlets',
  '3C': 'Tight corkscrews',
  '4A': 'Small coils',
  '4B': 'Z-shaped bends',
  '4C': 'Tight zigzags',
};

export const POROSITY_NAMES: Record<Porosity, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  unknown: 'Not sure',
};

export const PROTEIN_ANSWER_NAMES: Record<ProteinAnswer, string> = {
  yes: 'Yes',
  no: 'No',
  unsure: 'Not sure',
};

export const JOURNEY_NAMES: Record<Journey, string> = {
  transitioning: 'Transitioning',
  big_chop: 'Big chop',
  maintaining: 'Maintaining',
};

export const GOAL_NAMES: Record<Goal, string> = {
  length: 'Length',
  fullness: 'Fullness',
  moisture: 'Moisture',
  fewer_split_ends: 'Fewer split ends',
  retention: 'Retention',
  scalp_health: 'Scalp health',
};
