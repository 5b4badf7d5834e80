import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { PersonRow } from '@/components/people/PersonRow';
import { LoadFailure } from '@/components/shell/LoadFailure';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { findPeople } from '@/lib/search/findPeople';
import { useAppSelector } from '@/lib/store/hooks';
import { useDebounced } from '@/lib/store/useDebounced';
import { useLoad } from '@/lib/store/usePages';

function Remark({ children }: { children: string }): ReactElement {
  return (
    <Txt variant="row" color="soft" className="px-6 py-10 text-center">
      {children}
    </Txt>
  );
}

function Matches({ query, onChoose }: { query: string; onChoose(userId: string): void }): ReactNode {
  const viewerId = useAppSelector(selectViewerId);
  const { value, error, retry } = useLoad(useMemo(() => findPeople(query), [query]));
  const ids = value?.filter((id) => id !== viewerId);
  if (error) return <LoadFailure message={error} onRetry={retry} />;
  if (!ids) return <RowsSkeleton rows={2} lines={1} />;
  if (ids.length === 0) return <Remark>Nobody found. Check the spelling, or try their handle.</Remark>;
  return ids.map((id) => <PersonRow key={id} userId={id} onPress={() => onChoose(id)} />);
}

export function PeopleToMute({ typed, onChoose }: { typed: string; onChoose(userId: string): void }): ReactElement {
  const query = useDebounced(typed.trim());
  return (
    <View className="-mx-4 min-h-[134px]">
      {query ? <Matches query={query} onChoose={onChoose} /> : <Remark>Type a name, then choose the person.</Remark>}
    </View>
  );
}
