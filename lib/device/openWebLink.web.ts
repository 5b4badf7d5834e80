import { isWebLink } from '@/domain/text/webLink';

/** expo-linking would replace the app's own page. */
export function openWebLink(url: string): void {
  if (isWebLink(url)) window.open(url, '_blank', 'noopener,noreferrer');
}
