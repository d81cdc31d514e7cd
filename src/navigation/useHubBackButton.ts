import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button go from People, Reels or Profile to Timeline. Each is a root, so it would exit. */
export function useHubBackButton(): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const rootRouteName = navigation.getState()?.routes[0]?.name ?? 'Timeline';
      if (navigation.canGoBack() || rootRouteName === 'Timeline') {
        return false;
      }
      navigation.dispatch(StackActions.replace('Timeline'));
      return true;
    });
    return () => subscription.remove();
  }, [navigation]);
}
