import { screen, waitFor } from '@testing-library/react-native';

import { advanceTime, pressButton } from './renderApp';

/** Presses the button that starts a render, and waits until its progress bar is gone. */
export async function pressAndAwaitRender(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  await advanceTime();
}
