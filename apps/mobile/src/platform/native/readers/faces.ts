import type { Box } from '@hair/core/recognition';
import { createImageFaceDetector } from 'react-native-vision-camera-face-detector';
import type { Picture } from '../../../ports/readers';

/** As a share of the picture's width: small enough for someone in the background or in a mirror. */
const SMALLEST_FACE = 0.04;

export async function findFaces({ uri }: Picture): Promise<Box[]> {
  // The detector has only a blocking call, so first let the screen show that it is busy.
  await new Promise((resolve) => requestAnimationFrame(resolve));
  const detector = createImageFaceDetector({ performanceMode: 'accurate', minFaceSize: SMALLEST_FACE });
  return detector.detectFaces(uri).map((face) => face.bounds);
}
