import { useNavigation } from '@react-navigation/native';

import { useDependencies } from '../contexts/DependenciesContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that asks for confirmation, runs `deleteRecord` and closes the screen. */
export function useStoryDeletion(noun: 'reel' | 'poster', deleteRecord: () => Promise<void>): () => void {
  const { dialogs } = useDependencies();
  const navigation = useNavigation();

  const [confirmDeletion] = useAsyncAction(`Couldn’t delete this ${noun}`, async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete this ${noun}?`,
      message: 'Your moments and their photos stay in your journal.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord();
      navigation.goBack();
    }
  });

  return confirmDeletion;
}
