import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDependencies } from '../contexts/DependenciesContext';

/** Asks `title` before the screen closes while its task runs, because closing cancels the task. */
export function useRunningTaskGuard(isRunning: boolean, title: string): void {
  const navigation = useNavigation();
  const { dialogs } = useDependencies();

  usePreventRemove(isRunning, async ({ data }) => {
    const message = 'It hasn’t finished yet.';
    if (await dialogs.requestConfirmation({ title, message, confirmLabel: 'Stop', cancelLabel: 'Keep going' })) {
      navigation.dispatch(data.action);
    }
  });
}
