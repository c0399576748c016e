import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_800ExtraBold } from '@expo-google-fonts/poppins/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';

export const fonts = {
  Poppins_400Regular,
  Poppins_600SemiBold,
  Poppins_800ExtraBold,
  ...Feather.font,
};
