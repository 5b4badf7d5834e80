import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { routes } from '@/domain/routes';

export function LocalHeader({ children }: { children?: ReactNode }): ReactElement {
  return (
    <PageHeader title="Local">
      {children}
      <Button
        small
        icon="bullhorn-outline"
        title="Report"
        label="Report something"
        href={routes.compose({ report: '1' })}
        className="mx-1"
      />
    </PageHeader>
  );
}
