import type { Keychain } from '@hair/client';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'refresh-token';

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : undefined;
  },
  async write(token) {
    const stored = await setGenericPassword('member', token, {
      service,
      // A copy restored to a second phone would replay a rotated token, and end the sign-in on both.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain did not store the token.');
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
