import Ionicons from '@expo/vector-icons/Ionicons';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { NotoSerif_600SemiBold } from '@expo-google-fonts/noto-serif/600SemiBold';

export const FONT_ASSETS = {
  NotoSans_400Regular,
  NotoSans_600SemiBold,
  NotoSans_700Bold,
  NotoSerif_600SemiBold,
  ...Ionicons.font,
};
