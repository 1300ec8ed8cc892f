import type { DevicePorts } from '../../../apps/mobile/src/ports/device';

export const standInDevice = (): DevicePorts => ({
  shareFile: jest.fn(async () => undefined),
  shareDownload: jest.fn(async () => 'shared'),
  clearShared: jest.fn(async () => undefined),
  shareText: jest.fn(async () => 'shared'),
  keepAwake: jest.fn(() => jest.fn()),
  holdUnsaved: () => () => undefined,
});
