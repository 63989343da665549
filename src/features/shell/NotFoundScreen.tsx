import { EmptyState } from '@ui/EmptyState';
import { Page } from '@ui/Page';
import type { ReactElement } from 'react';

export function NotFoundScreen(): ReactElement {
  return (
    <Page title="Not found">
      <EmptyState icon="sign-direction-remove" title="That link leads nowhere in this app." />
    </Page>
  );
}
