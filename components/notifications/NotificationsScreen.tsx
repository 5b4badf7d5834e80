import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useMemo } from 'react';

import { PagedList } from '@/components/shell/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { routes } from '@/domain/routes';
import { groupEntries } from '@/lib/notifications/rows';
import { useEntries } from '@/lib/notifications/useEntries';
import { useNewEntries } from '@/lib/notifications/useNewEntries';
import { selectLens } from '@/lib/people/lens';
import { useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/store/useNow';

import { EntryGroupRow } from './EntryGroupRow';
import { PushInvitation } from './PushPermission';

/** By default the list holds its first row in place, so new ones would arrive out of sight above it. */
const FOLLOW_THE_TOP = { disabled: true };

const EMPTY = (
  <EmptyState
    icon="bell-outline"
    title="No notifications yet"
    message="Likes, replies, mentions, new followers and breaking news in your interests will show here."
  >
    <Button small title="Write a Chirp" href={routes.compose()} />
    <Button small look="quiet" title="Find people" href={routes.search()} />
  </EmptyState>
);

export function NotificationsScreen(): ReactElement {
  const pages = useEntries();
  const { newIds, onOpen } = useNewEntries();
  const entities = useAppSelector((state) => state.entities);
  const lens = useAppSelector(selectLens);
  const today = useNow((now) => startOfDay(now).getTime());
  const groups = useMemo(() => groupEntries(pages.items, entities, lens, today), [entities, lens, pages.items, today]);

  return (
    <Page tab title="Notifications">
      <PageHeader tab title="Notifications">
        <IconButton icon="tune-variant" label="Notification settings" href={routes.notificationSettings} />
      </PageHeader>
      <PagedList
        pages={pages}
        items={groups}
        extraData={newIds}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <EntryGroupRow group={item} isNew={item.entries.some(({ id }) => newIds.has(id))} onOpen={onOpen} />
        )}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        ListHeaderComponent={<PushInvitation />}
        empty={EMPTY}
      />
    </Page>
  );
}
