import type { ReactElement } from 'react';

import { PagedList } from '@/components/shell/PagedList';
import type { Pages } from '@/lib/store/usePages';

import { CHIRP_ROW_HEIGHT, ChirpRow } from './ChirpRow';

interface ChirpListProps {
  pages: Pages<string>;
  ids: readonly string[];
  empty: ReactElement;
  header?: ReactElement;
}

const renderRow = ({ item }: { item: string }): ReactElement => <ChirpRow chirpId={item} />;
const keyOf = (id: string): string => id;

export function ChirpList({ ids, header, ...list }: ChirpListProps): ReactElement {
  return (
    <PagedList
      items={ids}
      renderItem={renderRow}
      rowHeight={CHIRP_ROW_HEIGHT}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      // Rows only arrive above when the viewer posts or refreshes, and then they want to see them.
      maintainVisibleContentPosition={{ disabled: true }}
      {...list}
    />
  );
}
