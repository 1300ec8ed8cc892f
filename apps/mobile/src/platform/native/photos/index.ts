import { Platform } from 'react-native';
import type { PhotoPorts } from '../../../ports/photos';
import { createDarkroom } from '../../../services/photos/darkroom';
import { choose, clearPickerCopies } from './choose';
import { clearLoans, diskFiles, lend, show } from './files';

async function loadSkia() {
  // Skia draws on this thread, so first let the screen show that it is busy.
  await new Promise((resolve) => requestAnimationFrame(resolve));
  const { Skia, FontStyle } = await import('@shopify/react-native-skia');
  const family = Platform.OS === 'ios' ? 'Georgia' : 'serif';
  return { skia: Skia, typeface: Skia.FontMgr.System().matchFamilyStyle(family, FontStyle.Bold) };
}

export const nativePhotos: PhotoPorts = {
  choose,
  darkroom: createDarkroom(loadSkia),
  files: diskFiles,
  show,
  lend,
  async clearTemporary() {
    await Promise.all([clearPickerCopies(), clearLoans()]);
  },
};
