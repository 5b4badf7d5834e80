/** expo-sharing cannot share a file from a browser. */
export const shareVideo = null;
