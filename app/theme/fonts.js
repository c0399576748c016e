import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_800ExtraBold } from '@expo-google-fonts/poppins/800ExtraBold';
import { loadAsync } from 'expo-font';
import { iconFont } from './iconFont';

export const loadFonts = () =>
  loadAsync({
    Poppins_400Regular,
    Poppins_600SemiBold,
    Poppins_800ExtraBold,
    [iconFont.family]: iconFont.file,
  });
