import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

import { fontFaces } from './tokens';

const FACES = {
  [fontFaces.plain]: Inter_400Regular,
  [fontFaces.strong]: Inter_600SemiBold,
  [fontFaces.heavy]: Inter_700Bold,
};

/** A phone has to load a font before drawing with it. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FACES);
  return loaded || error !== null;
}
