// The phone's adapter, on a real folder in place of its cache and with stand-ins for the libraries.
import { existsSync } from 'node:fs';
import * as disk from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';

const cache = await disk.mkdtemp(path.join(tmpdir(), 'hair-cache-'));
const [open, stopDownload, finish] = [vi.fn(), vi.fn(), vi.fn()];

vi.doMock('@sayem314/react-native-keep-awake', () => ({}));
vi.doMock('react-native-share', () => ({ default: { open } }));
vi.doMock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: cache,
  exists: async (file) => existsSync(file),
  mkdir: (folder) => disk.mkdir(folder, { recursive: true }),
  writeFile: disk.writeFile,
  unlink: (file) => disk.rm(file, { recursive: true }),
  downloadFile: ({ toFile }) => ({ jobId: 7, promise: disk.writeFile(toFile, 'PK').then(finish) }),
  stopDownload,
}));
const { nativeDevice } = await import('../../apps/mobile/src/platform/native/device');

const cached = async () =>
  (await disk.readdir(cache, { recursive: true })).filter((name) => name.includes('.'));
const download = (name, signal = new AbortController().signal) =>
  nativeDevice.shareDownload({ name, type: 'application/zip', url: 'unused', onProgress: vi.fn(), signal });

afterEach(async () => {
  vi.resetAllMocks();
  await disk.rm(cache, { recursive: true, force: true });
});

test('only the latest export is kept, and clearing leaves no shared file', async () => {
  finish.mockReturnValue({ statusCode: 200 });
  await download('monday.zip');
  await download('friday.zip');
  expect(open.mock.lastCall[0].url).toBe(`file://${cache}/shared/friday.zip`);
  await nativeDevice.shareFile({ name: 'then-and-now.jpg', type: 'image/jpeg', bytes: Uint8Array.of(1) });
  expect(await cached()).toEqual(['shared/friday.zip', 'shared/then-and-now.jpg']);

  await nativeDevice.clearShared();
  await nativeDevice.clearShared();
  expect(await cached()).toEqual([]);
});

test.each([
  ['is refused', () => ({ statusCode: 403 })],
  ['breaks', () => Promise.reject(new Error('connection lost'))],
  ['is stopped', (stopping) => (stopping.abort(), { statusCode: 200 })],
])('a download that %s is neither shared nor kept', async (_, outcome) => {
  const stopping = new AbortController();
  finish.mockImplementation(() => outcome(stopping));
  await expect(download('half.zip', stopping.signal)).rejects.toThrow('didn’t finish');
  expect(stopDownload.mock.calls).toEqual(stopping.signal.aborted ? [[7]] : []);
  expect(open).not.toHaveBeenCalled();
  expect(await cached()).toEqual([]);
});
