import { type ReactElement, useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { HANDLE_LENGTH, handleTaken, normalizeHandle } from '@/domain/account/handle';
import type { ProfileFields } from '@/domain/account/profile';
import { isHandleFree } from '@/lib/account/profile';
import { useDebounced } from '@/lib/store/useDebounced';
import { useLoad } from '@/lib/store/usePages';

const RULE = `${HANDLE_LENGTH.min}–${HANDLE_LENGTH.max} letters, digits or underscores.`;

export function HandleField({ control }: { control: Control<ProfileFields> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'handle' });
  const handle = normalizeHandle(field.value);
  const asked = useDebounced(handle);
  const answer = useLoad(useMemo(() => isHandleFree(asked), [asked])).value;
  const free = asked === handle ? answer : null;

  // The first letters of any handle are too few, which is no mistake until the person moves on.
  const stillStarting = !fieldState.isTouched && handle.length < HANDLE_LENGTH.min;
  const problem = stillStarting ? undefined : fieldState.error?.message;
  return (
    <TextField
      ref={field.ref}
      label="Handle"
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      before={
        <Txt aria-hidden variant="control" color="faint">
          @
        </Txt>
      }
      hint={free ? `@${handle} is available.` : RULE}
      error={problem ?? (free === false ? handleTaken(handle) : undefined)}
    />
  );
}
