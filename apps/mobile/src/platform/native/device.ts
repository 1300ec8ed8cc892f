import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  stopDownload,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { ReadableError } from '@hair/client';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { DevicePorts, Download } from '../../ports/device';

/** On Android the receiving app reads a file after the sheet has closed, so it cannot be removed then. */
const SHARED = `${CachesDirectoryPath}/shared`;

async function clearShared() {
  if (await exists(SHARED)) await unlink(SHARED);
}

async function share({ name, type }: { name: string; type: string }, write: (path: string) => Promise<void>) {
  const path = `${SHARED}/${name}`;
  await mkdir(SHARED);
  await write(path);
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
}

async function saveTo(toFile: string, { url, onProgress, signal }: Download) {
  signal.throwIfAborted();
  const { jobId, promise } = downloadFile({
    fromUrl: url,
    toFile,
    cacheable: false,
    readTimeout: 60_000,
    progressInterval: 250,
    progress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  const stop = () => stopDownload(jobId);
  signal.addEventListener('abort', stop);
  try {
    const { statusCode } = await promise;
    signal.throwIfAborted();
    if (statusCode !== 200) throw new Error(`The server answered ${statusCode}.`);
  } catch (cause) {
    await clearShared();
    throw new ReadableError('The download didn’t finish. Check your signal and free space, then try again.', {
      cause,
    });
  } finally {
    signal.removeEventListener('abort', stop);
  }
}

export const nativeDevice: DevicePorts = {
  shareFile: (file) => share(file, (path) => writeFile(path, fromByteArray(file.bytes), 'base64')),

  async shareDownload(download) {
    // An earlier one may be taking up gigabytes.
    await clearShared();
    await share(download, (path) => saveTo(path, download));
    return 'shared';
  },

  clearShared,

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
    return 'shared';
  },

  keepAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },

  // Nothing reloads a phone app while she is using it.
  holdUnsaved: () => () => undefined,
};
