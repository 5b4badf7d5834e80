import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { PagedList } from '@/components/shell/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { routes } from '@/domain/routes';
import { selectOwnBlocks } from '@/lib/people/blocks';
import { loadBlocked } from '@/lib/people/lists';
import { useAppSelector } from '@/lib/store/hooks';
import { usePages } from '@/lib/store/usePages';

import { PersonRow } from './PersonRow';
import { UnblockButton } from './UnblockButton';

const NOBODY = (
  <EmptyState
    icon="shield-check-outline"
    color="good"
    title="You haven’t blocked anyone"
    message="To block someone, open the menu on their profile or on anything they posted."
  />
);

const renderBlocked = ({ item }: { item: string }): ReactElement => (
  <PersonRow userId={item} end={<UnblockButton userId={item} />} />
);

export function BlockedScreen(): ReactElement {
  const pages = usePages(loadBlocked);
  const ids = useAppSelector((state) => selectOwnBlocks(state, pages.items), shallowEqual);
  return (
    <Page title="Blocked accounts">
      <PageHeader title="Blocked accounts" subtitle="Only you can see this list" backTo={routes.settings} />
      <PagedList pages={pages} items={ids} keyExtractor={String} renderItem={renderBlocked} empty={NOBODY} />
    </Page>
  );
}
