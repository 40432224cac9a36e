import Feather from '@expo/vector-icons/Feather';
import { CourierPrime_700Bold } from '@expo-google-fonts/courier-prime/700Bold';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/constants/typography';

/** Returns true once font loading has settled. After a load error, text uses the system font. */
export function useApplicationFonts(): boolean {
  const [areLoaded, error] = useFonts({
    [fontFamilies.serif]: Fraunces_400Regular,
    [fontFamilies.serifSemiBold]: Fraunces_600SemiBold,
    [fontFamilies.sans]: Inter_400Regular,
    [fontFamilies.sansMedium]: Inter_500Medium,
    [fontFamilies.sansSemiBold]: Inter_600SemiBold,
    [fontFamilies.monospaceBold]: CourierPrime_700Bold,
    ...Feather.font,
  });
  return areLoaded || error !== null;
}
