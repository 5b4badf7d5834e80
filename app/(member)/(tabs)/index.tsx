import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function FeedRoute(): ReactElement {
  return (
    <Page tab title="Feed">
      <PageHeader tab title="Feed" />
    </Page>
  );
}
