import type { ReactElement } from 'react';

import { PagedList } from '@/components/shell/PagedList';
import { useUnblocked } from '@/lib/people/lists';
import type { Pages } from '@/lib/store/usePages';

import { PersonRow } from './PersonRow';

const renderPerson = ({ item }: { item: string }): ReactElement => <PersonRow userId={item} />;

export function PeopleList({ pages, empty }: { pages: Pages<string>; empty: ReactElement }): ReactElement {
  return (
    <PagedList
      pages={pages}
      items={useUnblocked(pages.items)}
      keyExtractor={String}
      renderItem={renderPerson}
      empty={empty}
    />
  );
}
