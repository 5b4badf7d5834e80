import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { routes } from '@/domain/routes';
import { isTooLong, QUERY_TOO_LONG, SEARCH_TABS, tabFor, topicNamedBy } from '@/domain/search/query';
import { topicLabel } from '@/domain/topics';
import { useSearchAddress } from '@/lib/search/useSearchAddress';
import { TOPIC_LOOK } from '@/lib/theme/topicLook';
import { useShellWidth } from '@/lib/theme/useShellWidth';

import { RESULT_TABS, SearchResults } from './SearchResults';
import { Trending } from './Trending';

const TAB_OPTIONS = SEARCH_TABS.map((value) => ({ value, title: RESULT_TABS[value].title }));

export function SearchScreen({ query, chosenTab }: { query: string; chosenTab: string }): ReactElement {
  const { text, setText, submit, chooseTab } = useSearchAddress(query);
  const tab = tabFor(query, chosenTab);
  const tooLong = isTooLong(query);
  const searching = query !== '' && !tooLong;
  const topic = searching && topicNamedBy(query);
  // On a phone the keyboard would cover the trends.
  const autoFocus = useShellWidth() === 'sidebar' && query === '';
  return (
    <Page title={searching ? `${query} · Search` : 'Search'}>
      <PageHeader title="Search" />
      <View className="gap-3 px-4 pb-2">
        <SearchField
          label="Search"
          placeholder="Chirps, people, news, tags"
          autoFocus={autoFocus}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
        {tooLong && <Notice tone="error" message={QUERY_TOO_LONG} />}
        {searching && <SegmentedControl label="Results" options={TAB_OPTIONS} value={tab} onChange={chooseTab} />}
        {topic && (
          <Card>
            <MenuRow
              {...TOPIC_LOOK[topic]}
              title={topicLabel(topic)}
              detail="Browse the topic"
              href={routes.topic(topic)}
            />
          </Card>
        )}
      </View>
      {query === '' && <Trending />}
      {searching && <SearchResults query={query} tab={tab} />}
    </Page>
  );
}
