import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { fontFaces } from './tokens';

const FACES = {
  [fontFaces.plain]: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  [fontFaces.strong]: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  [fontFaces.heavy]: { uri: Inter_700Bold, display: FontDisplay.SWAP },
};

/** A phone has to load a font before drawing with it. A browser draws with the system's until Inter arrives. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FACES);
  return Platform.OS === 'web' || loaded || error !== null;
}
