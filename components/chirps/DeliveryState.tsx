import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { discardChirp, postChirp, retryChirp } from '@/lib/chirps/posting';
import { refusalText } from '@/lib/format/refusalText';
import type { OutboxEntry } from '@/lib/outbox/entry';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/store/useNow';

import { askToDiscard } from './askToDiscard';

function DiscardButton({ id, look }: { id: string; look: 'quiet' | 'text' }): ReactElement {
  const dispatch = useAppDispatch();
  async function discard(): Promise<void> {
    if (await askToDiscard('Chirp')) dispatch(discardChirp(id));
  }
  return <Button small look={look} title="Discard" onPress={discard} />;
}

function Sending({ id }: { id: string }): ReactElement {
  const online = useAppSelector(selectIsOnline);
  return (
    <View role="status" className="-mr-4 min-h-11 flex-row items-center gap-1.5">
      <Icon name="clock-outline" size={15} color="faint" />
      <Txt variant="small" color="faint" className="flex-1">
        {online ? 'Posting…' : 'Will post when you’re back online'}
      </Txt>
      {!online && <DiscardButton id={id} look="text" />}
    </View>
  );
}

function NotPosted({ entry: { id, payload, refusal } }: { entry: OutboxEntry<'chirp'> }): ReactElement {
  const dispatch = useAppDispatch();
  const reason = useNow((now) => (refusal ? refusalText(refusal, now) : 'Couldn’t reach Wrenwire.'));
  const limitHasPassed = useNow((now) => (refusal?.retryAt ?? Infinity) <= now);

  return (
    <View className="gap-1 py-2">
      <Notice tone="error" message={`Not posted. ${reason}`} />
      <View className="flex-row flex-wrap gap-x-2">
        {!refusal && <Button small title="Retry" onPress={() => dispatch(retryChirp(id))} />}
        {limitHasPassed && <Button small title="Post again" onPress={() => dispatch(postChirp(payload, id))} />}
        {refusal && <Button small look="quiet" title="Edit" href={routes.compose({ unsent: id })} />}
        <DiscardButton id={id} look="quiet" />
      </View>
    </View>
  );
}

/** Takes the place of a Chirp's actions while it is in the outbox. */
export function DeliveryState({ entry }: { entry: OutboxEntry<'chirp'> }): ReactElement {
  return entry.state === 'sending' ? <Sending id={entry.id} /> : <NotPosted entry={entry} />;
}
