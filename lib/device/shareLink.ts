import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Resolves to false where there is none, as in most desktop browsers. */
export async function shareLink(url: string): Promise<boolean> {
  try {
    // Android shares only the message.
    await Share.share(Platform.OS === 'android' ? { message: url } : { url });
    return true;
  } catch (error) {
    // A browser reports closing the sheet as an error.
    return error instanceof Error && error.name === 'AbortError';
  }
}
