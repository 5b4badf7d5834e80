import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { routes } from '@/domain/routes';

import { DeleteAccountForm } from './DeleteAccountForm';

export function DeleteAccountScreen(): ReactElement {
  return (
    <Page title="Delete account">
      <PageHeader title="Delete account" backTo={routes.settings} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <DeleteAccountForm />
      </ScrollView>
    </Page>
  );
}
