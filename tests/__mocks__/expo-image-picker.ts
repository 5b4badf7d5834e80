// A phone that has not been asked yet, and a person who backs out of the picker.
export const VideoExportPreset = { H264_1280x720: 6 };
export const getCameraPermissionsAsync = jest.fn(async () => ({ granted: false, canAskAgain: true }));
export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
export const launchCameraAsync = jest.fn(async () => ({ canceled: true, assets: null }));
export const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
