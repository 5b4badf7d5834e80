import { openURL } from 'expo-linking';

import { isWebLink } from '@/domain/text/webLink';

export function openWebLink(url: string): void {
  if (isWebLink(url)) void openURL(url);
}
