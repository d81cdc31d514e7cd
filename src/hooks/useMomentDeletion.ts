import { useRoute } from '@react-navigation/native';

import { useDependencies } from '../contexts/DependenciesContext';
import { deleteMoment } from '../services/moments';
import { useDeletion } from './useDeletion';
import { hasRouteParam, useUpdateStack } from './useUpdateStack';

/** Returns a function that asks, deletes the moment, calls `onDeleted`, and closes each of its screens. */
export function useMomentDeletion(momentId: string, onDeleted?: () => void): () => void {
  const dependencies = useDependencies();
  const currentRoute = useRoute();
  const updateStack = useUpdateStack();
  const confirmation = {
    title: 'Delete this moment?',
    message: 'Its note and photos leave your journal for good. Your photo library isn’t touched.',
  };

  return useDeletion('moment', confirmation, async () => {
    await deleteMoment(dependencies, momentId);
    onDeleted?.();
    // The form of a restored draft has no `momentId` parameter, so the current route is matched by its key.
    updateStack((routes) =>
      routes.filter((route) => route.key !== currentRoute.key && !hasRouteParam(route, 'momentId', momentId)),
    );
  });
}
