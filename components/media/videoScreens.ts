// One lazy chunk for every screen that uses Reanimated and the gesture handler. Code that two chunks share is fetched at
// start, and these libraries are large.
export { NewReelScreen } from '@/components/reels/NewReelScreen';
export { ReelsScreen } from '@/components/reels/ReelsScreen';
export { StoryViewerScreen } from '@/components/stories/StoryViewerScreen';
