import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ScrollView, type TextInputProps, View } from 'react-native';

import { UserAvatar } from '@/components/people/UserAvatar';
import { Button } from '@/components/ui/Button';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { PageHeader } from '@/components/ui/PageHeader';
import { TextBox } from '@/components/ui/TextBox';
import { Txt } from '@/components/ui/Txt';
import { chirpTextProblem } from '@/domain/chirps/text';
import { MAX_CHARS } from '@/domain/limits';
import { countGraphemes } from '@/domain/text/graphemes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { ChirpDraft } from '@/lib/chirps/draft';
import { goBack } from '@/lib/device/navigation';
import { useAppSelector } from '@/lib/store/hooks';

import { askToDiscard } from './askToDiscard';
import { LinkCardField, ReportFields, TopicsField } from './ComposeOptions';
import { MentionSuggestions } from './MentionSuggestions';
import { ReplyContext } from './ReplyContext';

interface ComposeFormProps {
  start: ChirpDraft;
  /** Null when the draft is discarded. */
  onChange(draft: ChirpDraft | null): void;
  onPost(draft: ChirpDraft): void;
  /** Shown below the fields. */
  children: ReactNode;
}

export const composeTitle = (parentId?: string | null): string => (parentId ? 'Reply' : 'New Chirp');

export function ComposeForm({ start, onChange, onPost, children }: ComposeFormProps): ReactElement {
  const viewerId = useAppSelector(selectViewerId);
  const { control, formState, handleSubmit, setFocus, subscribe } = useForm({ defaultValues: start, mode: 'onChange' });
  const { field } = useController({
    control,
    name: 'text',
    rules: { validate: (text) => chirpTextProblem(text) ?? true },
  });
  const parent = useController({ control, name: 'replyToId' }).field;
  const count = countGraphemes(field.value);
  const problem = chirpTextProblem(field.value);

  // A browser would put the caret before a draft or hashtag that the form starts with. Once focused, it is let go.
  const [caret, setCaret] = useState<TextInputProps['selection']>({ start: start.text.length, end: start.text.length });

  // The form stays on screen while it slides away, and must then neither post again nor save its draft again.
  const finished = useRef(false);
  const save = useEffectEvent((draft: ChirpDraft) => finished.current || onChange(draft));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => save({ ...values }) }),
    [subscribe],
  );

  const post = handleSubmit((draft) => {
    if (finished.current) return;
    finished.current = true;
    onPost(draft);
  });

  async function discard(): Promise<void> {
    if (!(await askToDiscard('draft'))) return;
    finished.current = true;
    onChange(null);
    goBack();
  }

  return (
    <>
      <PageHeader title={composeTitle(parent.value)}>
        <Button
          small
          title="Post"
          feel="success"
          className="mr-1"
          disabled={!formState.isValid}
          onPress={() => post()}
        />
      </PageHeader>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 px-4 pb-6 pt-2">
        <View>
          {parent.value ? <ReplyContext parentId={parent.value} onDetach={() => parent.onChange(null)} /> : null}
          <View className="flex-row gap-3">
            <UserAvatar userId={viewerId} size={40} />
            <TextBox
              ref={field.ref}
              autoFocus
              multiline
              label="Chirp text"
              placeholder={parent.value ? 'Write your reply' : 'What’s happening?'}
              className="min-h-32 flex-1 px-0 py-[9px] web:outline-none web:[field-sizing:content]"
              value={field.value}
              selection={caret}
              onFocus={() => setCaret(undefined)}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
            />
          </View>
          <MentionSuggestions
            text={field.value}
            onChange={(text) => {
              field.onChange(text);
              setFocus('text');
            }}
          />
          <LinkCardField control={control} />
        </View>
        <ReportFields control={control} />
        <TopicsField control={control} />
        {children}
      </ScrollView>
      <View className="min-h-12 flex-row items-center gap-3 border-t border-line px-4">
        <View className="flex-1 items-start">
          {count > 0 && problem !== null && (
            <Txt role="alert" variant="small" color="bad">
              {problem}
            </Txt>
          )}
          {problem === null && <Button small look="text" title="Discard draft" className="-ml-4" onPress={discard} />}
        </View>
        <CharacterCounter count={count} max={MAX_CHARS.chirp} />
      </View>
    </>
  );
}
