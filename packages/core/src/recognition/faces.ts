import type { Box } from './geometry';

/** A sighting adds nothing once this much of it lies in a surer one. Cheek to cheek, two faces share far less. */
const SAME_FACE = 0.5;

/** How much of a box lies in another, from 0 to 1. */
export function shareIn(box: Box, other: Box): number {
  const width = Math.min(box.x + box.width, other.x + other.width) - Math.max(box.x, other.x);
  const height = Math.min(box.y + box.height, other.y + other.height) - Math.max(box.y, other.y);
  return (Math.max(0, width) * Math.max(0, height)) / (box.width * box.height);
}

export const liesIn = (box: Box, other: Box): boolean => shareIn(box, other) >= SAME_FACE;

/**
 * A detector sights one face many times. Keeps the surest sighting of each, surest first.
 * A small box never displaces a large one around it, which would leave most of that face uncovered.
 */
export function mergeFaces<T extends { box: Box; score: number }>(sightings: readonly T[]): T[] {
  const faces: T[] = [];
  for (const sighting of [...sightings].sort((a, b) => b.score - a.score)) {
    if (!faces.some((face) => liesIn(sighting.box, face.box))) faces.push(sighting);
  }
  return faces;
}
