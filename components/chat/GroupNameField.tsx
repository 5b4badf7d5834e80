import type { ReactElement } from 'react';

import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { TextField } from '@/components/ui/TextField';
import { MAX_CHARS } from '@/domain/limits';
import { countGraphemes, fitsLimit } from '@/domain/text/graphemes';

export function isGroupName(name: string): boolean {
  return countGraphemes(name) > 0 && fitsLimit(name, MAX_CHARS.groupName);
}

interface GroupNameFieldProps {
  name: string;
  autoFocus?: boolean;
  onChange(name: string): void;
  onSubmit(): void;
}

export function GroupNameField({ name, autoFocus, onChange, onSubmit }: GroupNameFieldProps): ReactElement {
  return (
    <TextField
      label="Group name"
      placeholder="What is it about?"
      value={name}
      autoFocus={autoFocus}
      enterKeyHint="done"
      onChangeText={onChange}
      onSubmitEditing={() => isGroupName(name) && onSubmit()}
      error={fitsLimit(name, MAX_CHARS.groupName) ? undefined : `Use at most ${MAX_CHARS.groupName} characters.`}
      aside={<CharacterCounter count={countGraphemes(name)} max={MAX_CHARS.groupName} />}
    />
  );
}
