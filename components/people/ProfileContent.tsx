import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AuthorChirps } from '@/components/chirps/AuthorChirps';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { User } from '@/domain/people/user';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { useAppSelector } from '@/lib/store/hooks';

import { ProfileHeader } from './ProfileHeader';

const PUBLIC_TABS = [
  { value: 'chirps', title: 'Chirps' },
  { value: 'replies', title: 'Replies' },
] as const;

type Tab = (typeof PUBLIC_TABS)[number]['value'];

/** A person and what they have posted, scrolling as one list. */
export function ProfileContent({ user }: { user: User }): ReactElement {
  const own = useAppSelector(selectViewerId) === user.id;
  const [tab, setTab] = useState<Tab>('chirps');
  const header = (
    <View className="gap-3 px-4 pb-2">
      <ProfileHeader user={user} own={own} />
      <SegmentedControl<Tab> label="Posts" options={PUBLIC_TABS} value={tab} onChange={setTab} />
    </View>
  );
  return <AuthorChirps userId={user.id} replies={tab === 'replies'} header={header} />;
}
