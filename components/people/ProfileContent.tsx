import { MuteGate } from '@/components/mutes/MuteGate';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AuthorChirps } from '@/components/chirps/AuthorChirps';
import { AuthorReels, SavedReels } from '@/components/reels/ReelGrids';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { User } from '@/domain/people/user';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { useAppSelector } from '@/lib/store/hooks';

import { ProfileHeader } from './ProfileHeader';

const PUBLIC_TABS = [
  { value: 'chirps', title: 'Chirps' },
  { value: 'replies', title: 'Replies' },
  { value: 'reels', title: 'Reels' },
] as const;
const OWN_TABS = [...PUBLIC_TABS, { value: 'saved', title: 'Saved' }] as const;

type Tab = (typeof OWN_TABS)[number]['value'];

/** A person and what they have posted, scrolling as one list. */
export function ProfileContent({ user }: { user: User }): ReactElement {
  const own = useAppSelector(selectViewerId) === user.id;
  const [tab, setTab] = useState<Tab>('chirps');
  const header = (
    <View className="gap-3 px-4 pb-2">
      <ProfileHeader user={user} own={own} />
      <SegmentedControl<Tab> label="Posts" options={own ? OWN_TABS : PUBLIC_TABS} value={tab} onChange={setTab} />
    </View>
  );
  if (tab === 'saved') return <SavedReels header={header} />;
  return (
    <MuteGate subject={{ authorId: user.id }} title={`You muted @${user.handle}`} header={header}>
      {tab === 'reels' ? (
        <AuthorReels userId={user.id} header={header} />
      ) : (
        <AuthorChirps userId={user.id} replies={tab === 'replies'} header={header} />
      )}
    </MuteGate>
  );
}
