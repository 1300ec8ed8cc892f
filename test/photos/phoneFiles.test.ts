// The phone's adapters, on a real folder in place of the phone's storage and with a stand-in for the picker.
import { existsSync } from 'node:fs';
import * as disk from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { CameraDeniedError } from '../../apps/mobile/src/ports/photos';

const root = await disk.mkdtemp(path.join(tmpdir(), 'hair-phone-'));
const picker = { openCamera: vi.fn(), openPicker: vi.fn() };
const Platform = { OS: 'android' };

vi.doMock('react-native', () => ({ Platform }));
vi.doMock('react-native-image-crop-picker', () => ({ default: picker }));
vi.doMock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: `${root}/documents`,
  CachesDirectoryPath: `${root}/cache`,
  TemporaryDirectoryPath: `${root}/tmp/`,
  ExternalDirectoryPath: `${root}/external/files`,
  ExternalCachesDirectoryPath: `${root}/external/cache`,
  exists: async (file) => existsSync(file),
  mkdir: (folder) => disk.mkdir(folder, { recursive: true }),
  readdir: disk.readdir,
  readFile: (file, encoding) => disk.readFile(file.replace('file://', ''), encoding),
  writeFile: disk.writeFile,
  // As on iOS, this fails if the target exists.
  moveFile: (from, to) => disk.link(from, to).then(() => disk.rm(from)),
  unlink: (file) => disk.rm(file, { recursive: true }),
}));
const { nativePhotos } = await import('../../apps/mobile/src/platform/native/photos');

const BYTES = Uint8Array.of(0xff, 0xd8, 0, 0x80);
const pictures = async () =>
  (await disk.readdir(root, { recursive: true })).filter((name) => name.endsWith('.jpg'));

afterEach(() => disk.rm(root, { recursive: true, force: true }));

test.each([
  ['ios', 'tmp/react-native-image-crop-picker', []],
  ['android', 'cache/react-native-image-crop-picker', []],
  ['android', 'external/files/Pictures', []],
  ['android', 'external/cache/temp', []],
  ['android', 'DCIM', ['DCIM/picked.jpg']],
])('on %s, picking a picture in %s leaves %j', async (os, folder, left) => {
  Platform.OS = os;
  await disk.mkdir(`${root}/${folder}`, { recursive: true });
  await disk.writeFile(`${root}/${folder}/picked.jpg`, BYTES);
  picker.openPicker.mockResolvedValue({ path: `file://${root}/${folder}/picked.jpg` });
  expect(await nativePhotos.choose('gallery')).toEqual(BYTES);
  expect(await pictures()).toEqual(left);
});

test('backing out and a denied camera are told apart', async () => {
  picker.openCamera.mockRejectedValueOnce({ code: 'E_PICKER_CANCELLED' });
  picker.openCamera.mockRejectedValueOnce({ code: 'E_NO_CAMERA_PERMISSION' });
  expect(await nativePhotos.choose('camera')).toBeNull();
  await expect(nativePhotos.choose('camera')).rejects.toThrow(CameraDeniedError);
});

test('a kept file can be written twice, and outlasts the temporary copies', async () => {
  const { files, lend, clearTemporary } = nativePhotos;
  expect([await files.list('hers'), await files.read('hers', 'a.jpg')]).toEqual([[], undefined]);
  await files.write('hers', 'a.jpg', BYTES);
  await files.write('hers', 'a.jpg', BYTES);
  await lend(BYTES);
  await clearTemporary();
  expect([await pictures(), await files.read('hers', 'a.jpg')]).toEqual([
    ['documents/photos/hers/a.jpg'],
    BYTES,
  ]);

  await files.clear('hers');
  await files.remove('hers', 'a.jpg');
  expect(await pictures()).toEqual([]);
});
