import { centerOf, liesIn, mergeFaces, type Box, type Point, type Size } from '@hair/core/recognition';

/** A part of the picture, turned by `angle` radians. */
export interface Square {
  center: Point;
  side: number;
  angle: number;
}

export interface Sighting {
  box: Box;
  score: number;
  /** Of the head, in radians. */
  tilt: number;
}

interface Models {
  /** Finds roughly upright faces of a middling size, and also patterns that are none. */
  sight: (square: Square) => Sighting[];
  /** Seldom takes a pattern for a face, but doubts a face in profile. */
  judge: (square: Square) => number;
}

const TILTS = [-1, 1];
/** Three tiles span the longer side, and a small picture needs none. */
const TILE = { share: 0.41, overlap: 0.25, smallest: 200 };
const MOST_IN_A_SQUARE = 15;
/** A candidate that spans this share of the picture is likely its subject, however faint. */
const SUBJECT_WIDTH = 0.2;
/** A smaller one is dropped below the first score. From the second, it needs no backing from the judge. */
const FIRST_SCORE = { faint: 0.4, strong: 0.65 };
const MOST_UNBACKED_TILT = 1.2;
/** The judge's least certainty, then the least score on a closer look with and without its backing. */
const JUDGED_A_FACE = 0.85;
const LEAST_SCORE = { backed: 0.55, alone: 0.6 };

function tiles({ width, height }: Size): Square[] {
  const side = Math.max(width, height) * TILE.share;
  if (side < TILE.smallest) return [];
  const centers = (length: number) => {
    const steps = Math.ceil((length - side) / (side * (1 - TILE.overlap)));
    if (steps <= 0) return [length / 2];
    return Array.from({ length: steps + 1 }, (_, step) => side / 2 + ((length - side) * step) / steps);
  };
  return centers(height).flatMap((y) => centers(width).map((x) => ({ center: { x, y }, side, angle: 0 })));
}

export function searchForFaces(picture: Size, { sight, judge }: Models): Box[] {
  const middle = { x: picture.width / 2, y: picture.height / 2 };
  const longer = Math.max(picture.width, picture.height);

  /** Looks again with the candidate centered, upright and at the size that suits each model. */
  function confirm({ box, tilt, score }: Sighting): Sighting[] {
    const isSubject = box.width >= SUBJECT_WIDTH * longer;
    if (!isSubject && score < FIRST_SCORE.faint) return [];
    const center = centerOf(box);
    const backed = judge({ center, side: box.width * 1.5, angle: tilt }) >= JUDGED_A_FACE;
    const mayBeProfile = (isSubject || score >= FIRST_SCORE.strong) && Math.abs(tilt) <= MOST_UNBACKED_TILT;
    if (!backed && !mayBeProfile) return [];
    return sight({ center, side: box.width * 3, angle: tilt }).filter((again) => {
      const { x, y } = centerOf(again.box);
      const same = Math.hypot(x - center.x, y - center.y) < box.width / 2 && again.box.width > box.width / 2;
      return same && again.score >= (backed ? LEAST_SCORE.backed : LEAST_SCORE.alone);
    });
  }

  // From afar, for a close-up; the whole picture; in tiles, for small faces; and turned, for a tilted head.
  // The turned squares come last because they also sight upright faces, at a wrong tilt.
  const squares = [
    { center: middle, side: longer * 2.2, angle: 0 },
    { center: middle, side: longer, angle: 0 },
    ...tiles(picture),
    ...TILTS.map((angle) => ({ center: middle, side: longer * 1.2, angle })),
  ];
  let faces: Sighting[] = [];
  for (const candidate of squares.flatMap((square) => sight(square).slice(0, MOST_IN_A_SQUARE))) {
    if (!faces.some((face) => liesIn(candidate.box, face.box)))
      faces = mergeFaces([...faces, ...confirm(candidate)]);
  }
  return faces.map(({ box }) => box);
}
