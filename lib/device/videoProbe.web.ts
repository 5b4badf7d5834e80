import type { VideoProbe } from './videoProbe';

const PAST_ANY_END_SEC = 1e7;
/** Safari draws nothing until it has sought somewhere. */
const FIRST_FRAME_SEC = 0.01;

function next(video: HTMLVideoElement, event: 'loadedmetadata' | 'seeked'): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(event, () => resolve(), { once: true });
    video.onerror = () => reject(new Error('The video could not be opened.'));
  });
}

function seek(video: HTMLVideoElement, seconds: number): Promise<void> {
  video.currentTime = seconds;
  return next(video, 'seeked');
}

export async function probeVideo(uri: string): Promise<VideoProbe> {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: uri });
  try {
    await next(video, 'loadedmetadata');
    if (video.videoWidth === 0) throw new Error('The video has no picture.');
    // A WebM that was written live states no length. The browser learns it by going to the end.
    if (video.duration === Infinity) await seek(video, PAST_ANY_END_SEC);
    const seconds = video.duration;

    await seek(video, FIRST_FRAME_SEC);
    const size = { width: video.videoWidth, height: video.videoHeight };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return { seconds, frame: canvas.toDataURL('image/jpeg') };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
