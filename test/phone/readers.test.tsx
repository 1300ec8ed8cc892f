import { unlink } from '@dr.pogodin/react-native-fs';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { nativeReaders } from '../../apps/mobile/src/platform/native/readers';

// The native halves cannot run here. These stand-ins follow the libraries' types, so they check our side only.
const mockPhone = { allowed: true, camera: undefined, uprightFile: '' };

jest.mock('react-native-vision-camera', () => {
  const { View } = require('react-native');
  const requestPermission = async () => mockPhone.allowed;
  return {
    Camera: (props) => <View testID="camera" {...props} />,
    VisionCamera: { createDeviceFactory: async () => ({}) },
    getCameraDevice: () => mockPhone.camera,
    useCameraPermission: () => ({ hasPermission: false, canRequestPermission: true, requestPermission }),
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options) => options,
}));
jest.mock('react-native-vision-camera-face-detector', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('react-native-nitro-image', () => {
  const rotateAsync = async (degrees) => ({ saveToTemporaryFileAsync: async () => `/turned-${degrees}.jpg` });
  return { Images: { loadFromFileAsync: async () => ({ rotateAsync }) } };
});
jest.mock('react-native-vision-camera-ocr-plus', () => {
  const lineCornerPoints = [
    [0, 0],
    [400, 0],
    [400, 20],
    [0, 20],
  ].map(([x, y]) => ({ x, y }));
  const lines = [{ lineText: 'Ingredients: Water, Glycerin, Citric Acid, Fragrance', lineCornerPoints }];
  return {
    PhotoRecognizer: async ({ uri }) => ({ blocks: uri === mockPhone.uprightFile ? [{ lines }] : [] }),
  };
});

async function openCamera(phone) {
  Object.assign(mockPhone, phone);
  const events = { onCodes: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn() };
  await render(<nativeReaders.BarcodeCamera active torch {...events} />);
  return events;
}

test.each([
  ['denied', { allowed: false, camera: {} }],
  ['missing', { allowed: true, camera: undefined }],
])('the camera reports that it is %s', async (reason, phone) => {
  const { onUnavailable } = await openCamera(phone);
  await waitFor(() => expect(onUnavailable.mock.calls).toEqual([[reason]]));
});

test('a running camera lights its torch and passes on product codes', async () => {
  const { onCodes, onReady } = await openCamera({ allowed: true, camera: { hasTorch: true } });
  const { torchMode, onStarted, outputs } = (await screen.findByTestId('camera')).props;
  expect(torchMode).toBeUndefined();
  await act(async () => onStarted());
  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
  expect(screen.getByTestId('camera').props.torchMode).toBe('on');

  outputs[0].onBarcodeScanned([]);
  outputs[0].onBarcodeScanned([{ format: 'upc-e', rawValue: '04965802' }, { format: 'unknown' }]);
  expect(onCodes.mock.calls).toEqual([[[{ text: '04965802', format: 'upc-e' }]]]);
});

test('a sideways label is turned until it reads, and the turned copies are deleted', async () => {
  mockPhone.uprightFile = '/turned-270.jpg';
  const picture = { uri: 'file:///label.jpg', width: 100, height: 500 };
  const text = await nativeReaders.readText(picture, {
    onProgress() {},
    signal: new AbortController().signal,
  });
  expect(text).toBe('Ingredients: Water, Glycerin, Citric Acid, Fragrance');
  expect(unlink.mock.calls).toEqual([['/turned-90.jpg'], ['/turned-270.jpg']]);
});
