import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function ChatsRoute(): ReactElement {
  return (
    <Page tab title="Chats">
      <PageHeader tab title="Chats" />
    </Page>
  );
}
