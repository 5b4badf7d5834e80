import { type ReactElement, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { openSheet } from '@/components/ui/sheets';
import { Txt } from '@/components/ui/Txt';
import { MAX_MUTES, type Mute, MUTE_KINDS, type MuteKind } from '@/domain/mutes/mute';
import { routes } from '@/domain/routes';
import { selectMutes } from '@/lib/mutes/mutes';
import { muteStatus, selectTargetName } from '@/lib/mutes/wording';
import { ensureUsers } from '@/lib/people/users';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/store';
import { useLoad } from '@/lib/store/usePages';

import { MUTE_LOOKS } from './looks';
import { openMuteSheet } from './muteAction';
import { NewMuteForm } from './NewMuteForm';

const openNewMute = (): void => openSheet({ title: 'New mute', render: (close) => <NewMuteForm onDone={close} /> });

function selectByName(state: RootState, kind: MuteKind): Mute[] {
  return selectMutes(state)
    .filter((mute) => mute.kind === kind)
    .sort((a, b) => selectTargetName(state, a).localeCompare(selectTargetName(state, b)));
}

function MuteRow({ mute }: { mute: Mute }): ReactElement {
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectTargetName(state, mute));
  const userId = mute.kind === 'person' ? mute.value : null;
  useLoad(useMemo(() => ensureUsers([userId]), [userId]));
  const { icon, color } = MUTE_LOOKS[mute.kind];
  return (
    <MenuRow
      testID="mute"
      icon={icon}
      color={color}
      title={name}
      detail={muteStatus(mute)}
      onPress={() => dispatch(openMuteSheet(mute))}
    />
  );
}

function MuteGroup({ kind }: { kind: MuteKind }): ReactElement | null {
  const mutes = useAppSelector((state) => selectByName(state, kind), shallowEqual);
  if (mutes.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeading title={MUTE_LOOKS[kind].heading} className="px-1" />
      <Card>
        {mutes.map((mute) => (
          <MuteRow key={mute.id} mute={mute} />
        ))}
      </Card>
    </View>
  );
}

export function MutesScreen(): ReactElement {
  const count = useAppSelector((state) => selectMutes(state).length);
  return (
    <Page title="Mutes">
      <PageHeader title="Mutes" subtitle="Private to you" backTo={routes.settings}>
        <Button small icon="plus" title="Add" label="Add a mute" className="mr-1" onPress={openNewMute} />
      </PageHeader>
      <ScrollView contentContainerClassName="gap-6 px-4 pb-8 pt-2">
        {MUTE_KINDS.map((kind) => (
          <MuteGroup key={kind} kind={kind} />
        ))}
        {count === 0 ? (
          <EmptyState
            icon="volume-off"
            title="Nothing is muted"
            message="Take a break from a word, a hashtag, a person or a news source: for a day, a week or for good."
          >
            <Button small look="quiet" title="Mute something" onPress={openNewMute} />
          </EmptyState>
        ) : (
          <Txt variant="meta" color="faint" className="px-4 text-center">
            What you mute stays out of your feeds, search and notifications. In chats it is folded behind “Show”. You
            are using {count} of {MAX_MUTES} mutes.
          </Txt>
        )}
      </ScrollView>
    </Page>
  );
}
