import { useNavigation } from '@react-navigation/native';

import { useDependencies } from '../contexts/DependenciesContext';
import { deleteMoment } from '../services/moments';
import type { Navigation } from '../types/navigation';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that asks, deletes the moment, calls `onDeleted`, and closes the moment's form and detail. */
export function useMomentDeletion(momentId: string, onDeleted?: () => void): () => void {
  const dependencies = useDependencies();
  const navigation = useNavigation<Navigation>();

  const [requestDeletion] = useAsyncAction('Couldn’t delete this moment', async () => {
    const isConfirmed = await dependencies.dialogs.requestConfirmation({
      title: 'Delete this moment?',
      message: 'Its note and photos leave your journal for good. Your photo library isn’t touched.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMoment(dependencies, momentId);
      onDeleted?.();
      const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'MomentDetail';
      navigation.pop(isAboveDetail ? 2 : 1);
    }
  });

  return requestDeletion;
}
