import { expose } from 'comlink';
import { prepareZXingModule } from 'zxing-wasm/reader';
import engineUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { openPicture } from '../download';
import { scanFrame, scanPicture } from './scan';

prepareZXingModule({ overrides: { locateFile: () => engineUrl } });

let framesSeen = 0;

const reader = {
  readPicture: async (uri: string) => scanPicture(await openPicture(uri)),
  readFrame: (frame: ImageBitmap) => scanFrame(frame, framesSeen++).finally(() => frame.close()),
};
export type BarcodeReader = typeof reader;

expose(reader);
