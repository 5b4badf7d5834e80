import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type Control, useController, useForm, useWatch } from 'react-hook-form';
import { ScrollView, type TextInputProps, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { type ProfileFields, profileSchema } from '@/domain/account/profile';
import { MAX_CHARS } from '@/domain/limits';
import { describeFailure, Refusal } from '@/domain/refusal';
import { countGraphemes } from '@/domain/text/graphemes';
import type { Photo } from '@/lib/account/profile';

import { HandleField } from './HandleField';
import { InterestsField } from './InterestsField';
import { PhotoField } from './PhotoField';

interface CountedFieldProps extends TextInputProps {
  control: Control<ProfileFields>;
  name: 'displayName' | 'bio';
  label: string;
}

function CountedField({ control, name, ...props }: CountedFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      aside={<CharacterCounter count={countGraphemes(field.value)} max={MAX_CHARS[name]} />}
      {...props}
    />
  );
}

interface ProfileFormProps {
  initial: ProfileFields & { photoKey: string | null };
  withBio?: boolean;
  submitTitle: string;
  /** If it rejects, the form says why and keeps what was entered. */
  onSubmit(fields: ProfileFields, photo: Photo): Promise<void>;
  onEditedChange?(edited: boolean): void;
  above?: ReactNode;
  below?: ReactNode;
}

/** The form of both Onboarding and Edit profile. */
export function ProfileForm({
  initial: { photoKey, handle, displayName, bio, interests },
  withBio,
  submitTitle,
  onSubmit,
  onEditedChange,
  above,
  below,
}: ProfileFormProps): ReactElement {
  const [firstPhoto] = useState<Photo>(photoKey ? { key: photoKey } : null);
  const [photo, setPhoto] = useState(firstPhoto);
  const [failure, setFailure] = useState<string | null>(null);
  const { control, handleSubmit, setError, formState } = useForm<ProfileFields>({
    defaultValues: { handle, displayName, bio, interests },
    resolver: zodResolver(profileSchema),
    mode: 'all',
  });
  const name = useWatch({ control, name: 'displayName' });

  const edited = formState.isDirty || photo !== firstPhoto;
  useEffect(() => onEditedChange?.(edited), [edited, onEditedChange]);

  const submit = handleSubmit(async (fields) => {
    setFailure(null);
    await onSubmit(fields, photo).catch((error: unknown) => {
      const lostHandle = error instanceof Refusal && error.code === 'already-exists';
      if (lostHandle) setError('handle', { message: error.message });
      else setFailure(describeFailure(error));
    });
  });

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 px-6 pb-6 pt-2">
        {above}
        <PhotoField name={name} photo={photo} onChange={setPhoto} />
        <CountedField
          control={control}
          name="displayName"
          label="Display name"
          autoCapitalize="words"
          autoComplete="name"
        />
        <HandleField control={control} />
        {withBio && <CountedField control={control} name="bio" label="Bio" multiline />}
        <InterestsField control={control} />
        {below}
      </ScrollView>
      <View className="gap-3 border-t border-line px-6 py-3">
        {failure !== null && <Notice tone="error" message={failure} />}
        <Button
          title={submitTitle}
          disabled={!formState.isValid}
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      </View>
    </>
  );
}
