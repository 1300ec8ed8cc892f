import { clamp, PHOTO_SIDES, scaleToFit } from '@hair/core/photos';
import type { Box, Size } from '@hair/core/recognition';
import { ClipOp, type SkTypeface } from '@shopify/react-native-skia/lib/module/skia/types';
import { HEADLINE_BAND, type Panel, type Print } from '../../../ports/photos';
import { palettes, type Color } from '../../../ui/tokens';
import { decode, newSheet, sizeOf, type Bench } from './sheet';

const WIDTH = PHOTO_SIDES.full;
const MARGIN = 48;
const PANEL_WIDTH = (WIDTH - 3 * MARGIN) / 2;
const CORNER = 56;
const LEADING = 1.35;

interface Style {
  size: number;
  color: Color;
}

// Sized to be read on a phone, which shows the picture at about a sixth of its width.
const CAPTION: Style = { size: 84, color: 'text' };
const DETAIL: Style = { size: 72, color: 'quiet' };
const HEADLINE: Style = { size: 116, color: 'primary' };

/** All of a photo, in the middle of a frame: cropping it could cut off her ends. */
function fitted(size: Size, frame: Box): Box {
  const scale = scaleToFit(size, frame);
  const [width, height] = [size.width * scale, size.height * scale];
  return { x: frame.x + (frame.width - width) / 2, y: frame.y + (frame.height - height) / 2, width, height };
}

/** Draws two photos in frames of one size, with a caption under each and a headline under both. */
export function sideBySide(
  bench: Bench,
  typeface: SkTypeface,
  panels: readonly Panel[],
  headline: string,
): Print | null {
  const { skia, own } = bench;
  const colors = palettes.light;
  const images = panels.map(({ bytes }) => bytes && decode(bench, bytes));
  if (images.includes(null)) return null;

  const tallest = Math.max(...images.map((image) => (image ? image.height() / image.width() : 0)));
  const panelHeight = Math.round(PANEL_WIDTH * clamp(tallest, 0.6, 1.5));
  const captionTop = MARGIN * 1.5 + panelHeight;
  const detailTop = captionTop + CAPTION.size * LEADING;
  const headlineTop =
    detailTop + (panels.some(({ detail }) => detail) ? DETAIL.size * LEADING : 0) + MARGIN / 2;
  const height = Math.round(headlineTop) + HEADLINE_BAND;

  const sheet = newSheet(bench, { width: WIDTH, height }, colors.background);
  const { canvas } = sheet;
  const ink = own(skia.Paint());

  /** One centered line, made smaller if it would not fit. */
  function write(text: string | undefined, { size, color }: Style, line: Omit<Box, 'height'>) {
    if (!text) return;
    // Dates and lengths may come with special spaces, which the typeface lacks.
    const plain = text.replace(/\s+/g, ' ');
    const font = own(skia.Font(typeface, size));
    font.setSize(size * Math.min(1, line.width / font.measureText(plain).width));
    ink.setColor(skia.Color(colors[color]));
    canvas.drawText(
      plain,
      line.x + (line.width - font.measureText(plain).width) / 2,
      line.y + size,
      ink,
      font,
    );
  }

  panels.forEach(({ caption, detail }, index) => {
    const image = images[index];
    const frame = {
      x: MARGIN + index * (PANEL_WIDTH + MARGIN),
      y: MARGIN,
      width: PANEL_WIDTH,
      height: panelHeight,
    };
    canvas.save();
    canvas.clipRRect(skia.RRectXY(frame, CORNER, CORNER), ClipOp.Intersect, true);
    canvas.drawColor(skia.Color(colors.soft));
    if (image) sheet.place(image, fitted(sizeOf(image), frame));
    else write('No photo', DETAIL, { ...frame, y: MARGIN + (panelHeight - DETAIL.size * LEADING) / 2 });
    canvas.restore();
    write(caption, CAPTION, { ...frame, y: captionTop });
    write(detail, DETAIL, { ...frame, y: detailTop });
  });
  write(headline, HEADLINE, { x: MARGIN, y: headlineTop, width: WIDTH - 2 * MARGIN });
  return sheet.print();
}
