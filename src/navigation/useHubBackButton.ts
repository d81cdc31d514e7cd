import { StackActions, useNavigation } from '@react-navigation/native';

import { useHardwareBackButton } from '../hooks/useHardwareBackButton';

/** Makes Android's back button go from People, Reels or Profile to Timeline. Each is a root, so it would exit. */
export function useHubBackButton(): void {
  const navigation = useNavigation();
  useHardwareBackButton(() => {
    const rootRouteName = navigation.getState()?.routes[0]?.name ?? 'Timeline';
    if (navigation.canGoBack() || rootRouteName === 'Timeline') {
      return false;
    }
    navigation.dispatch(StackActions.replace('Timeline'));
    return true;
  });
}
