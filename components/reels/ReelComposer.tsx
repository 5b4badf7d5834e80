import { useIsFocused, router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { TopicChips } from '@/components/chirps/TopicChips';
import { LazyMediaSources } from '@/components/media/chooseMedia';
import { UploadProgress } from '@/components/media/UploadProgress';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { MAX_CHARS } from '@/domain/limits';
import { megabytes } from '@/domain/media/limits';
import { type Reel, reelTopics } from '@/domain/reels/reel';
import { describeFailure, Refusal } from '@/domain/refusal';
import { routes } from '@/domain/routes';
import { countGraphemes, fitsLimit } from '@/domain/text/graphemes';
import { haptic } from '@/lib/device/haptics';
import { newId } from '@/lib/device/ids';
import { refusalText } from '@/lib/format/refusalText';
import type { PreparedVideo } from '@/lib/media/prepared';
import { postReel } from '@/lib/reels/posting';
import { selectReelsState } from '@/lib/reels/reelsSlice';
import { selectReel } from '@/lib/store/entities';
import { useAppDispatch, useAppSelector, useRuntime } from '@/lib/store/hooks';
import { toast } from '@/lib/store/toastsSlice';

function ChosenVideo({ video, onReplace }: { video: PreparedVideo; onReplace?(): void }): ReactElement {
  return (
    <Card className="mx-4 flex-row items-center gap-4 p-3">
      <View className="h-48 w-[108px] overflow-hidden rounded-xl bg-black">
        <VideoPlayer muted loop uri={video.uri} poster={video.thumbnail.uri} playing={useIsFocused()} />
      </View>
      <View className="flex-1 items-start gap-1">
        <Txt variant="heading">Your video</Txt>
        <Txt variant="small" color="soft">
          {video.durationSec} s · {megabytes(video.bytes)}
        </Txt>
        <Button small look="quiet" title="Choose another" disabled={!onReplace} onPress={onReplace} />
      </View>
    </Card>
  );
}

export function ReelComposer({ unfinished }: { unfinished: Reel | null }): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useRuntime();
  const [id] = useState(() => unfinished?.id ?? newId());
  const [video, setVideo] = useState(useAppSelector((state) => selectReelsState(state).videos[id]));
  const [caption, setCaption] = useState(unfinished?.caption ?? '');
  const [topics, setTopics] = useState(unfinished ? reelTopics(unfinished) : []);
  /** The share sent so far, while uploading. */
  const [sent, setSent] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const [posted, setPosted] = useState(false);
  // A Reel that was refused, as past the day's limit, has no upload to retry.
  const begun = useAppSelector((state) => selectReel(state, id) !== undefined);
  const upload = useRef<AbortController>(null);
  const captionFits = fitsLimit(caption, MAX_CHARS.caption);

  const unsaved = sent !== null || caption !== (unfinished?.caption ?? '') || (!unfinished && video !== undefined);
  useLeaveGuard(unsaved && !posted, 'Your Reel hasn’t been posted.');
  useEffect(() => () => upload.current?.abort(), []);
  useEffect(() => {
    if (posted) router.replace(routes.reel(id));
  }, [id, posted]);

  async function post(chosen: PreparedVideo): Promise<void> {
    upload.current = new AbortController();
    setFailure(null);
    setSent(0);
    try {
      await dispatch(postReel(id, { caption, topics }, chosen, { onProgress: setSent, signal: upload.current.signal }));
      haptic('success');
      dispatch(toast('Your Reel is posted'));
      setPosted(true);
    } catch (error) {
      haptic('error');
      setFailure(error instanceof Refusal ? refusalText(error, clock.now()) : describeFailure(error));
      setSent(null);
    }
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 pb-6 pt-1">
        {unfinished && !video && (
          <Notice
            tone="warning"
            message="This upload didn’t finish. Your caption is kept; choose the video again."
            className="mx-4"
          />
        )}
        {video ? (
          <ChosenVideo video={video} onReplace={sent === null ? () => setVideo(undefined) : undefined} />
        ) : (
          <LazyMediaSources purpose="reel" onChosen={(media) => media.type === 'video' && setVideo(media)} />
        )}
        <TextField
          multiline
          label="Caption"
          className="px-4"
          value={caption}
          editable={sent === null}
          onChangeText={setCaption}
          aside={<CharacterCounter count={countGraphemes(caption)} max={MAX_CHARS.caption} />}
          hint="Hashtags in the caption become tags too."
          error={captionFits ? undefined : `Use at most ${MAX_CHARS.caption} characters.`}
        />
        <View className="gap-1 px-4">
          <SectionHeading title="Tags" />
          <TopicChips label="Tags" chosen={topics} onChange={setTopics} />
        </View>
      </ScrollView>
      <View className="gap-3 border-t border-line px-4 py-3">
        {failure !== null && <Notice tone="error" message={failure} />}
        {sent === null ? (
          <Button
            title={begun ? 'Retry upload' : 'Post Reel'}
            disabled={!video || !captionFits}
            onPress={() => video && void post(video)}
          />
        ) : (
          <UploadProgress share={sent} />
        )}
      </View>
    </>
  );
}
