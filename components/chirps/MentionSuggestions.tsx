import { type ReactElement, useEffect, useState } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import { Card } from '@/components/ui/Card';
import { unfinishedMention } from '@/domain/text/spans';
import { useUser } from '@/lib/people/useUser';
import { findPeople } from '@/lib/search/findPeople';
import { useAppDispatch } from '@/lib/store/hooks';

const TYPING_PAUSE_MS = 200;
/** As many as fit above a phone's keyboard. */
const MAX_SUGGESTIONS = 3;

function Suggestion({ userId, onPick }: { userId: string; onPick(handle: string): void }): ReactElement {
  const user = useUser(userId);
  return <PersonRow userId={userId} onPress={() => user && onPick(user.handle)} />;
}

function Matches({ typed, onPick }: { typed: string; onPick(handle: string): void }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [ids, setIds] = useState<string[]>([]);
  useEffect(() => {
    let wanted = true;
    const timer = setTimeout(async () => {
      // A handle can always be typed out, so a failure needs no message.
      const found = await dispatch(findPeople(typed)).catch(() => []);
      if (wanted) setIds(found.slice(0, MAX_SUGGESTIONS));
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, typed]);

  if (ids.length === 0) return null;
  return (
    <Card className="mt-1">
      {ids.map((id) => (
        <Suggestion key={id} userId={id} onPick={onPick} />
      ))}
    </Card>
  );
}

/** Offers to finish the @handle that a text ends in. */
export function MentionSuggestions({
  text,
  onChange,
}: {
  text: string;
  onChange(text: string): void;
}): ReactElement | null {
  const typed = unfinishedMention(text);
  return typed ? (
    <Matches typed={typed} onPick={(handle) => onChange(`${text.slice(0, -typed.length)}${handle} `)} />
  ) : null;
}
