import type { ReactElement } from 'react';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function ProfileRoute(): ReactElement {
  return (
    <Page tab title="Profile">
      <PageHeader tab title="Profile" />
    </Page>
  );
}
