import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
// Only the full build can encode a JPEG.
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

/** Skia as WebAssembly. It has no system fonts, so captions need a font file. */
export async function startCanvasKit(engineUrl: string, fontFile: Promise<Uint8Array>) {
  const [canvasKit, font] = await Promise.all([loadCanvasKit({ locateFile: () => engineUrl }), fontFile]);
  const skia = JsiSkApi(canvasKit);
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(font));
  if (!typeface) throw new Error('The font for captions did not load.');
  return { skia, typeface };
}
