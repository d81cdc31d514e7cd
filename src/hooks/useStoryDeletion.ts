import { useCloseScreen } from './useCloseScreen';
import { useDeletion } from './useDeletion';

/** Returns a function that asks for confirmation, runs `deleteRecord` and closes the screen. */
export function useStoryDeletion(noun: 'reel' | 'poster', deleteRecord: () => Promise<void>): () => void {
  const closeScreen = useCloseScreen();
  const confirmation = {
    title: `Delete this ${noun}?`,
    message: 'Your moments and their photos stay in your journal.',
  };

  return useDeletion(noun, confirmation, async () => {
    await deleteRecord();
    closeScreen();
  });
}
