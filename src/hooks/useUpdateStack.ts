import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';

import type { Navigation } from '../types/navigation';

export type StackRoute = NavigationState['routes'][number];

type IdParamName = 'personId' | 'momentId' | 'planId';

export function hasRouteParam({ params = {} }: StackRoute, name: IdParamName, value: string): boolean {
  return Object.entries(params).some(([paramName, paramValue]) => paramName === name && paramValue === value);
}

/** Returns a function that replaces the stack's routes. A route that keeps its key keeps its screen's state. */
export function useUpdateStack(): (update: (routes: StackRoute[]) => StackRoute[]) => void {
  const navigation = useNavigation<Navigation>();
  return (update) =>
    navigation.dispatch((state) => {
      const routes = update(state.routes);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
