import { useDependencies } from '../contexts/DependenciesContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that asks for confirmation with `title` and `message`, then runs `deleteRecord`. */
export function useDeletion(
  noun: string,
  { title, message }: { title: string; message: string },
  deleteRecord: () => Promise<void>,
): () => void {
  const { dialogs } = useDependencies();

  const [requestDeletion] = useAsyncAction(`Couldn’t delete this ${noun}`, async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title,
      message,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord();
    }
  });

  return requestDeletion;
}
