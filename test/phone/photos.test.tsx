import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { CameraDeniedError } from '../../apps/mobile/src/ports/photos';
import { createApp } from '../../apps/mobile/src/shell/createApp';
import { PhotosField } from '../../apps/mobile/src/widgets/photos';
import { sampleRecords } from '../support/samples';
import { openApp } from './support/openApp';

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

async function openField() {
  const { platform } = await openApp({ member: {}, records: sampleRecords });
  await screen.unmount();
  jest.spyOn(platform.photos, 'choose');
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState([]);
    return (
      <PhotosField label="Photos" max={4} value={value} onChange={onChange.mockImplementation(setValue)} />
    );
  }
  const App = createApp(platform);
  await render(
    <App>
      <Form />
    </App>,
  );
  return { platform, added: () => onChange.mock.lastCall[0] };
}

test('one tap covers each face, the choice is remembered, and a failed search still offers a circle', async () => {
  const { platform, added } = await openField();
  const develop = jest.spyOn(platform.photos.darkroom, 'develop');
  const release = jest.fn();
  jest.spyOn(platform.photos, 'lend').mockResolvedValue({ uri: 'file:///lent.jpg', release });
  jest
    .spyOn(platform.readers, 'findFaces')
    .mockResolvedValueOnce([100, 900].map((x) => ({ x, y: 400, width: 200, height: 200 })))
    .mockRejectedValueOnce(new Error('The model did not load.'));

  await press('Take photo');
  await press('Next');
  await press(/^Blur faces/, 'switch');
  await fireEvent(screen.getByTestId('photo-stage'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  await press('Circle 2', 'radio');
  await press('Move circle down');
  await press('Use photo');
  await screen.findByRole('button', { name: 'View photo 1' });
  const drawings = develop.mock.calls.map(([, { covers }]) => covers).filter(Boolean);
  expect(drawings.at(-1)).toMatchObject([
    { x: 200, y: 500 },
    { x: 1000, y: 527.5 },
  ]);

  await press('Choose photo');
  await press('Next');
  expect(await screen.findByText(/^We couldn’t look for faces/)).toBeVisible();
  await press('Remove circle');
  await press('Use photo');
  await screen.findByRole('button', { name: 'View photo 2' });

  expect(added().map(({ blurred }) => blurred)).toEqual([true, false]);
  expect(release).toHaveBeenCalledTimes(2);
  expect(platform.photos.files.entries.size).toBe(0);
});

test('a face that only the uncropped photo reveals is covered', async () => {
  const { platform } = await openField();
  jest
    .spyOn(platform.readers, 'findFaces')
    .mockResolvedValueOnce([{ x: 0, y: 400, width: 200, height: 200 }])
    .mockResolvedValueOnce([]);
  await press('Take photo');
  await press('Make crop smaller');
  await press('Next');
  await press(/^Blur faces/, 'switch');
  expect(await screen.findByText(/^1 face found/)).toBeVisible();
  expect(platform.readers.findFaces).toHaveBeenCalledTimes(2);
});

test('a denied camera points her to the gallery', async () => {
  const { platform } = await openField();
  platform.photos.choose.mockRejectedValue(new CameraDeniedError());
  await press('Take photo');
  expect(await screen.findByText(/choose a photo from your gallery/)).toBeVisible();
});
