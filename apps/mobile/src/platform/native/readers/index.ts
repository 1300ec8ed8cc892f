import type { ReaderPorts } from '../../../ports/readers';
import { BarcodeCamera } from './BarcodeCamera';
import { readBarcodes } from './barcodes';
import { findFaces } from './faces';
import { readText } from './text';

/** ML Kit, through VisionCamera's plugins. */
export const nativeReaders: ReaderPorts = { BarcodeCamera, readBarcodes, readText, findFaces };
