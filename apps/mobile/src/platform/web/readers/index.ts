import { proxy } from 'comlink';
import type { ReaderPorts } from '../../../ports/readers';
import { BarcodeCamera } from './BarcodeCamera';
import { withBarcodeReader, withFaceFinder, withTextReader } from './workers';

/** The engines and their models are in workers, so none of them loads before it is used. */
export const webReaders: ReaderPorts = {
  BarcodeCamera,
  readBarcodes: ({ uri }) => withBarcodeReader((reader) => reader.readPicture(uri)),
  readText: ({ uri }, { onProgress, signal }) =>
    withTextReader((reader) => reader.read(uri, proxy(onProgress)), signal),
  findFaces: ({ uri }) => withFaceFinder((finder) => finder.find(uri)),
};
