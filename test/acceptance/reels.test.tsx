import { screen } from '@testing-library/react-native';

import { readStoredJournal } from '../support/device';
import { buildReelContent } from '../support/reelContent';
import { pressAndAwaitRender } from '../support/reelInteractions';
import { launchApp, pressButton, pressControl } from '../support/renderApp';

it('check 9: person reel', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  const device = await launchApp(buildReelContent());
  await pressControl('tab', 'Reels');
  await pressButton('New reel');
  await pressControl('radio', 'Person');
  await pressControl('checkbox', 'Sam');

  await pressAndAwaitRender('Preview');
  await pressButton('Save');
  await pressButton('Done');

  const [reel] = (await readStoredJournal(device)).reels;
  expect(screen.getByRole('button', { name: 'With Sam, 5 photos · 12.5 s' })).toBeOnTheScreen();
  expect(await device.files.readText(`data/media/${reel.fileUri}`)).toBe('mp4 with 375 frames');
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(device.sharing.sharedFiles).toEqual([]);
});
