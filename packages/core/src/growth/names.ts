import type { Measured, MeasuringPoint, Unit } from './schema';

export const UNIT_NAMES: Record<Unit, string> = { cm: 'Centimeters', in: 'Inches' };

export const MEASURED_NAMES: Record<Measured, string> = { stretched: 'Stretched', shrunken: 'Shrunken' };

export const POINT_NAMES: Record<MeasuringPoint, string> = {
  TWA: 'TWA',
  ear: 'Ear',
  chin: 'Chin',
  shoulder: 'Shoulder',
  APL: 'Armpit (APL)',
  BSL: 'Bra strap (BSL)',
  MBL: 'Mid-back (MBL)',
  waist: 'Waist',
};
