import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

import { fontFamilies } from './typography';

/** Each weight is imported from its own directory; a package's root would bundle all weights. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    ...MaterialCommunityIcons.font,
    [fontFamilies.regular]: IBMPlexSans_400Regular,
    [fontFamilies.medium]: IBMPlexSans_500Medium,
    [fontFamilies.semiBold]: IBMPlexSans_600SemiBold,
    [fontFamilies.figure]: BarlowCondensed_600SemiBold,
    [fontFamilies.cover]: BarlowCondensed_700Bold,
  });
}
