import { type ReactElement, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { chooseMedia } from '@/components/media/chooseMedia';
import { IconButton } from '@/components/ui/IconButton';
import { ReplyBox } from '@/components/ui/ReplyBox';
import { MAX_CHARS } from '@/domain/limits';
import { countGraphemes, fitsLimit, tidyText } from '@/domain/text/graphemes';
import { attachmentOf } from '@/lib/chat/attachments';
import { draftKey } from '@/lib/chat/conversations';
import { sendMessage } from '@/lib/chat/sendMessage';
import { signalTyping } from '@/lib/chat/typing';
import { sendAttachment } from '@/lib/chat/uploads';
import { useAppDispatch } from '@/lib/store/hooks';
import { toastError } from '@/lib/store/toastsSlice';
import { useSavedValue } from '@/lib/store/useSavedValue';

import { MicButton } from './MicButton';
import { HandsFreeBar, HoldingBar } from './RecordingBar';
import { useVoiceTake } from './useVoiceTake';

export function ChatComposer({ chatId }: { chatId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, saveDraft] = useSavedValue<string>(draftKey(chatId));
  const [voice, take] = useVoiceTake(chatId);
  const box = useRef<TextInput>(null);
  const text = draft ?? '';

  function type(typed: string): void {
    saveDraft(typed || null);
    if (typed) dispatch(signalTyping(chatId));
  }

  function send(): void {
    if (!fitsLimit(text, MAX_CHARS.message)) return void dispatch(toastError('That message is too long to send.'));
    dispatch(sendMessage(chatId, { kind: 'text', text: tidyText(text) }));
    saveDraft(null);
    // In a browser, pressing Send takes the focus and closes the keyboard.
    box.current?.focus();
  }

  async function attach(): Promise<void> {
    const media = await chooseMedia({ title: 'Send a photo or video', purpose: 'chat' });
    if (media) await dispatch(sendAttachment(chatId, attachmentOf(media)));
  }

  if (voice.phase === 'kept' || (voice.handsFree && voice.phase !== 'starting'))
    return <HandsFreeBar voice={voice} take={take} />;
  return (
    <View>
      <ReplyBox
        ref={box}
        label="Message"
        placeholder="Message"
        value={text}
        count={countGraphemes(text)}
        max={MAX_CHARS.message}
        onChangeText={type}
        onSend={send}
        before={
          <IconButton
            icon="image-outline"
            label="Attach a photo or video"
            color="soft"
            size={24}
            onPress={() => void attach()}
          />
        }
        whenEmpty={<MicButton take={take} recording={voice.phase === 'recording'} />}
      />
      {/* It covers the field rather than replacing it, since the button under the finger must stay mounted. */}
      {voice.phase === 'recording' && <HoldingBar voice={voice} />}
    </View>
  );
}
