import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { DevicePorts } from '../../ports/device';

export const nativeDevice: DevicePorts = {
  async shareFile({ name, type, bytes }) {
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, fromByteArray(bytes), 'base64');
    await Share.open({ url: `file://${path}`, type, failOnCancel: false });
  },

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
