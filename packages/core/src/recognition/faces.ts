import type { Box } from './geometry';

/** Two boxes are one face when they share this much of the smaller. Cheek to cheek, two faces share far less. */
const SAME_FACE = 0.5;

function sharedFraction(a: Box, b: Box): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return (Math.max(0, width) * Math.max(0, height)) / Math.min(a.width * a.height, b.width * b.height);
}

/** A detector sights one face many times. Keeps the surest sighting of each, surest first. */
export function mergeFaces<T extends { box: Box; score: number }>(sightings: readonly T[]): T[] {
  const faces: T[] = [];
  for (const sighting of [...sightings].sort((a, b) => b.score - a.score)) {
    if (faces.every((face) => sharedFraction(face.box, sighting.box) < SAME_FACE)) faces.push(sighting);
  }
  return faces;
}
