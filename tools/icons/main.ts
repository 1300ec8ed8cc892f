// Renders the web app's icon.svg into every picture that iOS, Android and browsers ask for.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const app = path.resolve(import.meta.dirname, '../../apps/mobile');
const drawing = await readFile(path.join(app, 'web/public/icon.svg'));

const CLEAR = '#00000000';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Full-bleed and opaque: each system cuts its own shape, and the App Store refuses an alpha channel. */
const wholeIcon = (size: number) => sharp(drawing).resize(size).removeAlpha();

const coilAlone = (style = '') =>
  sharp(drawing, { svg: { stylesheet: `#ground { display: none } #coil { ${style} }` } });

function withMargin(picture: Sharp, size: number, margin: number) {
  return picture
    .resize(size, size, { fit: 'contain', background: CLEAR })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: CLEAR });
}

async function save(file: string, picture: Sharp) {
  const target = path.join(app, file);
  await mkdir(path.dirname(target), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(target);
}

await save('web/public/icon-192.png', wholeIcon(192));
await save('web/public/icon-512.png', wholeIcon(512));
await save('web/public/apple-touch-icon.png', wholeIcon(180));

const iosIcons = 'ios/NaturalHair/Images.xcassets/AppIcon.appiconset';
await save(`${iosIcons}/icon.png`, wholeIcon(1024));
await save(`${iosIcons}/icon-dark.png`, coilAlone());

for (const [density, dp] of Object.entries(ANDROID_DENSITIES)) {
  const resources = 'android/app/src/main/res';
  // A launcher shows the middle 72 dp of a 108 dp layer. Themed icons use the same layer's outline.
  await save(
    `${resources}/mipmap-${density}/ic_launcher_foreground.png`,
    withMargin(coilAlone(), 72 * dp, 18 * dp),
  );
  // The status bar wants white at 24 dp, where the line must be heavier to read.
  await save(
    `${resources}/drawable-${density}/ic_notification.png`,
    withMargin(coilAlone('stroke: white; stroke-width: 44').trim(), 20 * dp, 2 * dp),
  );
}
