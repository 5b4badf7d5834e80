import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function NotificationsRoute(): ReactElement {
  return (
    <Page tab title="Notifications">
      <PageHeader tab title="Notifications" />
    </Page>
  );
}
