import { useEffect, useMemo, useState } from 'react';

import { openPermissionHelp } from '@/components/media/openPermissionHelp';
import { selectIsInView } from '@/lib/chat/selectors';
import { holdAttachment, sendAttachment } from '@/lib/chat/uploads';
import { VOICE_IDLE, type VoiceState, VoiceTake } from '@/lib/chat/voiceTake';
import { useRecorder } from '@/lib/device/recorder';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { toastError } from '@/lib/store/toastsSlice';

export function useVoiceTake(chatId: string): [VoiceState, VoiceTake] {
  const dispatch = useAppDispatch();
  const recorder = useRecorder();
  const inView = useAppSelector((state) => selectIsInView(state, chatId));
  const [voice, setVoice] = useState(VOICE_IDLE);
  const take = useMemo(
    () =>
      new VoiceTake(recorder, {
        onChange: setVoice,
        onSend: (note) => void dispatch(sendAttachment(chatId, note)),
        onRefused: () => openPermissionHelp('microphone'),
        onProblem: (message) => dispatch(toastError(message)),
      }),
    [chatId, dispatch, recorder],
  );

  useEffect(() => {
    if (!inView) void take.end('keep');
  }, [inView, take]);
  useEffect(
    () => () => void take.leave().then((note) => note && dispatch(holdAttachment(chatId, note))),
    [chatId, dispatch, take],
  );
  return [voice, take];
}
