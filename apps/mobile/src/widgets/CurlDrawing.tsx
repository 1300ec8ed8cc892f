import type { CurlPattern } from '@hair/core/profile';
import { Coil, type CoilShape, type Color } from '../ui';

const SHAPES: Record<CurlPattern, CoilShape> = {
  '3A': { turns: 2.5, reach: 23 },
  '3B': { turns: 3.5, reach: 19 },
  '3C': { turns: 5.5, reach: 15 },
  '4A': { turns: 7.5, reach: 11 },
  '4B': { turns: 4.5, reach: 13, zigzag: true },
  '4C': { turns: 8.5, reach: 8, zigzag: true },
};

export function CurlDrawing({ pattern, ...rest }: { pattern: CurlPattern; height: number; color?: Color }) {
  return <Coil {...SHAPES[pattern]} {...rest} />;
}
