import { Button } from '@/components/ui/Button';
import { routes } from '@/domain/routes';
import type { ComponentType, ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { ChirpList } from '@/components/chirps/ChirpList';
import { NewsCard } from '@/components/news/NewsCard';
import { PeopleList } from '@/components/people/PeopleList';
import { PagedList } from '@/components/shell/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { distinct } from '@/domain/collections';
import { clusterSubject } from '@/domain/feed/subject';
import type { HashtagCount } from '@/domain/search/calls';
import type { SearchTab } from '@/domain/search/query';
import { selectIsListedChirp } from '@/lib/chirps/selectors';
import { selectLens } from '@/lib/people/lens';
import { CHIRP_FINDER, HASHTAG_FINDER, NEWS_FINDER, PEOPLE_FINDER, useSearch } from '@/lib/search/useSearch';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { selectCluster } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/store';

import { HashtagRow } from './HashtagRow';

interface ResultsProps {
  query: string;
  empty: ReactElement;
}

function useShown(ids: readonly string[], mayShow: (state: RootState, id: string) => boolean): string[] {
  return useAppSelector((state) => distinct(ids).filter((id) => mayShow(state, id)), shallowEqual);
}

function selectMayShowCluster(state: RootState, id: string): boolean {
  const cluster = selectCluster(state, id);
  return cluster !== undefined && selectLens(state)(clusterSubject(cluster));
}

const renderCluster = ({ item }: { item: string }): ReactElement => <NewsCard clusterId={item} />;
const renderHashtag = ({ item }: { item: HashtagCount }): ReactElement => <HashtagRow {...item} />;

function FoundChirps({ query, empty }: ResultsProps): ReactElement {
  const pages = useSearch(CHIRP_FINDER, query);
  return <ChirpList pages={pages} ids={useShown(pages.items, selectIsListedChirp)} empty={empty} />;
}

function FoundPeople({ query, empty }: ResultsProps): ReactElement {
  return <PeopleList pages={useSearch(PEOPLE_FINDER, query)} empty={empty} />;
}

function FoundNews({ query, empty }: ResultsProps): ReactElement {
  const pages = useSearch(NEWS_FINDER, query);
  const ids = useShown(pages.items, selectMayShowCluster);
  return <PagedList pages={pages} items={ids} keyExtractor={String} renderItem={renderCluster} empty={empty} />;
}

function FoundHashtags({ query, empty }: ResultsProps): ReactElement {
  const pages = useSearch(HASHTAG_FINDER, query);
  const lens = useAppSelector(selectLens);
  // A tag whose count falls between two pages is on both.
  const items = [...new Map(pages.items.map((item) => [item.tag, item])).values()].filter(({ tag }) =>
    lens({ text: `#${tag}` }),
  );
  return (
    <PagedList pages={pages} items={items} keyExtractor={({ tag }) => tag} renderItem={renderHashtag} empty={empty} />
  );
}

export const RESULT_TABS: Record<SearchTab, { title: string; advice: string; Found: ComponentType<ResultsProps> }> = {
  chirps: {
    title: 'Chirps',
    advice: 'A Chirp has to have every word. Try fewer, or check the spelling.',
    Found: FoundChirps,
  },
  people: { title: 'People', advice: 'Try the first few letters of a name or handle.', Found: FoundPeople },
  news: { title: 'News', advice: 'Try a place, a name or another word from the headline.', Found: FoundNews },
  hashtags: { title: 'Hashtags', advice: 'No Chirp has a hashtag that starts like that.', Found: FoundHashtags },
};

const MUTED_QUERY = (
  <EmptyState
    icon="volume-off"
    color="soft"
    title="You muted this"
    message="Your search has a word or hashtag that you muted, so its results are left out."
  >
    <Button small look="quiet" title="Your mutes" href={routes.mutes} />
  </EmptyState>
);

export function SearchResults({ query, tab }: { query: string; tab: SearchTab }): ReactElement {
  const { title, advice, Found } = RESULT_TABS[tab];
  const empty = useAppSelector(selectIsOnline) ? (
    <EmptyState icon="magnify" title={`No matches in ${title}`} message={advice} />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      color="alert"
      title="No matches in your saved items"
      message="You’re offline. This will search everything when you’re connected again."
    />
  );
  // People are found whatever is muted. In the other tabs, paging would go through every match and show none.
  const muted = useAppSelector((state) => tab !== 'people' && !selectLens(state)({ text: query }));
  return muted ? MUTED_QUERY : <Found key={query} query={query} empty={empty} />;
}
