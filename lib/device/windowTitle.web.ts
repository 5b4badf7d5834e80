import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function useWindowTitle(title: string): void {
  useFocusEffect(useCallback(() => void (document.title = `${title} · Wrenwire`), [title]));
}
