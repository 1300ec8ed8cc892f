import { unlink } from '@dr.pogodin/react-native-fs';
import { readAnyWayUp, type RecognizedLine } from '@hair/core/recognition';
import { Images } from 'react-native-nitro-image';
import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';
import type { Picture, ReadTextOptions } from '../../../ports/readers';

async function recognize(uri: string): Promise<RecognizedLine[]> {
  const { blocks } = await PhotoRecognizer({ uri });
  return blocks
    .flatMap((block) => block.lines)
    .map((line) => ({ text: line.lineText, corners: line.lineCornerPoints ?? [] }));
}

/** Both phones ignore PhotoRecognizer's `orientation`, so the pixels themselves are turned. */
async function recognizeTurned(uri: string, degrees: number): Promise<RecognizedLine[]> {
  const image = await Images.loadFromFileAsync(uri);
  const turned = await image.rotateAsync(degrees, false);
  const path = await turned.saveToTemporaryFileAsync('jpg', 95);
  return recognize(path).finally(() => unlink(path));
}

export function readText({ uri }: Picture, { onProgress, signal }: ReadTextOptions): Promise<string> {
  return readAnyWayUp(async (degrees) => {
    const lines = await (degrees === 0 ? recognize(uri) : recognizeTurned(uri, degrees));
    if (signal.aborted) throw new Error('Reading was canceled.');
    return lines;
  }, onProgress);
}
