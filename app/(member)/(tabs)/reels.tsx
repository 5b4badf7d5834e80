import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function ReelsRoute(): ReactElement {
  return (
    <Page tab title="Reels">
      <PageHeader tab title="Reels" />
    </Page>
  );
}
