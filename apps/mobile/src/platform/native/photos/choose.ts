import * as fs from '@dr.pogodin/react-native-fs';
import { ReadableError } from '@hair/client';
import { Platform } from 'react-native';
import ImagePicker, { type PickerErrorCode } from 'react-native-image-crop-picker';
import { CameraDeniedError, type PhotoSource } from '../../../ports/photos';
import { readBytes, removePath } from './files';

// Skia cannot read HEIC, so the picker hands over a JPEG. It leaves a 12-megapixel photo at its full size.
const OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageQuality: 1,
  compressImageMaxWidth: 4096,
  compressImageMaxHeight: 4096,
} as const;

/**
 * Empties every folder that the picker copies into. Its own `clean` misses two of Android's and asks for
 * a permission, and the path that it returns must never be removed: on Android 9 it is her gallery's own file.
 */
export async function clearPickerCopies(): Promise<void> {
  const folders =
    Platform.OS === 'ios'
      ? [[fs.TemporaryDirectoryPath, 'react-native-image-crop-picker']]
      : [
          [fs.CachesDirectoryPath, 'react-native-image-crop-picker'],
          [fs.ExternalCachesDirectoryPath, 'temp'],
          [fs.ExternalDirectoryPath, 'Pictures'],
        ];
  // The app's own external folders have no path while storage is unmounted.
  await Promise.all(folders.filter(([parent]) => parent).map((parts) => removePath(parts.join('/'))));
}

let choosing = false;

export async function choose(source: PhotoSource): Promise<Uint8Array | null> {
  // The picker keeps one promise, so a double tap would strand the first.
  if (choosing) return null;
  choosing = true;
  try {
    const { path } = await (source === 'camera'
      ? ImagePicker.openCamera(OPTIONS)
      : ImagePicker.openPicker(OPTIONS));
    return await readBytes(path);
  } catch (error) {
    switch ((error as { code?: PickerErrorCode }).code) {
      case 'E_PICKER_CANCELLED':
        return null;
      case 'E_NO_CAMERA_PERMISSION':
        throw new CameraDeniedError();
      case 'E_NO_LIBRARY_PERMISSION':
        throw new ReadableError(
          'Photos are turned off for this app. Allow them in Settings, then try again.',
        );
      case 'E_CAMERA_IS_NOT_AVAILABLE':
      case 'E_CANNOT_LAUNCH_CAMERA':
      case 'E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR':
        throw new ReadableError('We couldn’t open the camera. Choose a photo from your gallery instead.');
      case 'E_NO_IMAGE_DATA_FOUND':
        throw new ReadableError('We couldn’t open that picture. Try another one.');
      default:
        throw error;
    }
  } finally {
    await clearPickerCopies().catch(console.error);
    choosing = false;
  }
}
