import { useNavigation } from '@react-navigation/native';

/** Returns a `goBack` for use after an `await`. If the screen has closed meanwhile, it leaves the one beneath open. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
