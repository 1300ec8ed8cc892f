import {
  COVER_REACH,
  coverPatch,
  cropPixels,
  PATCH_SIDE,
  SAMPLE_SIDE,
  turnedSize,
  UNFRAMED,
  type Cover,
} from '@hair/core/photos';
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  TileMode,
  type SkImage,
} from '@shopify/react-native-skia/lib/module/skia/types';
import type { Print, Recipe } from '../../../ports/photos';
import { decode, newSheet, sizeOf, type Bench, type Sheet } from './sheet';

const rgbaSquare = (side: number) => ({
  width: side,
  height: side,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
});

/** The square around a cover, much reduced. Past the photo's edge, the edge's own colors carry on. */
function sampleAround(bench: Bench, photo: SkImage, { x, y, radius }: Cover): ArrayLike<number> {
  const { skia, own } = bench;
  const { canvas, snapshot } = newSheet(bench, rgbaSquare(SAMPLE_SIDE));
  const paint = own(skia.Paint());
  paint.setShader(
    own(photo.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Linear)),
  );
  const scale = SAMPLE_SIDE / (2 * radius);
  canvas.scale(scale, scale);
  canvas.translate(radius - x, radius - y);
  canvas.drawPaint(paint);
  const pixels = snapshot().readPixels(0, 0, rgbaSquare(SAMPLE_SIDE));
  if (!pixels) throw new Error('Skia could not read the pixels under a cover.');
  return pixels;
}

function drawCovers(bench: Bench, sheet: Sheet, covers: readonly Cover[]) {
  const { skia, own } = bench;
  const photo = sheet.snapshot();
  for (const cover of covers) {
    const pixels = own(skia.Data.fromBytes(coverPatch(sampleAround(bench, photo, cover))));
    const patch = own(skia.Image.MakeImage(rgbaSquare(PATCH_SIDE), pixels, PATCH_SIDE * 4));
    const reach = cover.radius * COVER_REACH;
    sheet.place(patch, { x: cover.x - reach, y: cover.y - reach, width: 2 * reach, height: 2 * reach });
  }
}

/** Draws a picture upright, turned, cropped, scaled and covered onto a new sheet, so only its pixels carry over. */
export function develop(bench: Bench, picture: Uint8Array, recipe: Recipe): Print | null {
  const { framing = UNFRAMED, longestSide, covers = [] } = recipe;
  const image = decode(bench, picture);
  if (!image) return null;

  const size = sizeOf(image);
  const turned = turnedSize(size, framing.turns);
  const crop = cropPixels(framing.crop, turned);
  const scale = Math.min(1, longestSide / Math.max(crop.width, crop.height));
  const width = Math.max(1, Math.round(crop.width * scale));
  const height = Math.max(1, Math.round(crop.height * scale));

  const sheet = newSheet(bench, { width, height });
  const { canvas } = sheet;
  canvas.save();
  canvas.scale(width / crop.width, height / crop.height);
  canvas.translate(turned.width / 2 - crop.x, turned.height / 2 - crop.y);
  canvas.rotate(90 * framing.turns, 0, 0);
  sheet.place(image, { x: -size.width / 2, y: -size.height / 2, ...size });
  canvas.restore();

  drawCovers(bench, sheet, covers);
  return sheet.print();
}
