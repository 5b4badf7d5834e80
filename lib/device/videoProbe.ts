import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

export interface VideoProbe {
  seconds: number;
  /** The opening frame, turned as a player would show it: a native image, or a URI. */
  frame: VideoThumbnail | string;
}

function whenLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    function settle({ status }: Pick<VideoPlayer, 'status'>): void {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error('The video could not be opened.'));
    }
    player.addListener('statusChange', settle);
    settle(player);
  });
}

/** Opens a video as a player would, which also shows that it can be played. */
export async function probeVideo(uri: string): Promise<VideoProbe> {
  const player = createVideoPlayer(uri);
  try {
    await whenLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([0]);
    if (!frame) throw new Error('The video has no picture.');
    return { seconds: player.duration, frame };
  } finally {
    player.release();
  }
}
