import type { Box, Size } from '../recognition';
import { liesIn, shareIn } from '../recognition/faces';
import { turn, type Framing } from './crop';

/** Less of a face than this is a strip of forehead or cheek, and covering it would only hide her hairline. */
const TELLING_SHARE = 0.15;

interface Searched extends Size {
  faces: readonly Box[];
}

const scaled = ({ x, y, width, height }: Box, across: number, down: number): Box => ({
  x: x * across,
  y: y * down,
  width: width * across,
  height: height * down,
});

/** The faces in a cropped photo. Half a face is easily missed, so those found before the crop count too. */
export function facesAfterCrop(whole: Searched, { turns, crop }: Framing, cropped: Searched): Box[] {
  const carried = whole.faces.flatMap((face) => {
    let framed: Framing = { turns: 0, crop: scaled(face, 1 / whole.width, 1 / whole.height) };
    while (framed.turns !== turns) framed = turn(framed);
    const box = framed.crop;
    if (shareIn(box, crop) < TELLING_SHARE) return [];
    const moved = { ...box, x: box.x - crop.x, y: box.y - crop.y };
    return scaled(moved, cropped.width / crop.width, cropped.height / crop.height);
  });
  return [...carried, ...cropped.faces.filter((face) => !carried.some((known) => liesIn(face, known)))];
}
