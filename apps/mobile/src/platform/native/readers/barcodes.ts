import { BARCODE_FORMATS, type SeenCode } from '@hair/core/barcodes';
import { Images } from 'react-native-nitro-image';
import { createBarcodeScanner, type Barcode } from 'react-native-vision-camera-barcode-scanner';
import type { Picture } from '../../../ports/readers';

/** One array for every render: the live scanner restarts when it is given another. */
export const barcodeFormats = [...BARCODE_FORMATS];

export const toSeenCodes = (barcodes: readonly Barcode[]): SeenCode[] =>
  barcodes.flatMap((barcode) => {
    const format = barcodeFormats.find((known) => known === barcode.format);
    return format && barcode.rawValue ? [{ text: barcode.rawValue, format }] : [];
  });

export async function readBarcodes({ uri }: Picture): Promise<SeenCode[]> {
  const image = await Images.loadFromFileAsync(uri);
  return toSeenCodes(await createBarcodeScanner({ barcodeFormats }).scanCodesInImageAsync(image));
}
