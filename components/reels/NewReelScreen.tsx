import { type ReactElement, useMemo } from 'react';

import { LoadFailure } from '@/components/shell/LoadFailure';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { isUnfinished } from '@/domain/reels/reel';
import { routes } from '@/domain/routes';
import { goBack } from '@/lib/device/navigation';
import { loadReel } from '@/lib/reels/reels';
import { useAppDispatch } from '@/lib/store/hooks';
import { useLoad } from '@/lib/store/usePages';

import { ReelComposer } from './ReelComposer';
import { askToDeleteReel } from './reelMenus';

/** With `retryId`, it picks up a Reel whose upload did not finish. */
export function NewReelScreen({ retryId }: { retryId?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { value, error, retry } = useLoad(useMemo(() => (retryId ? loadReel(retryId) : async () => null), [retryId]));
  const unfinished = value && isUnfinished(value) ? value : null;
  const title = unfinished ? 'Finish your Reel' : 'New Reel';
  const waiting = error === null ? <RowsSkeleton rows={2} /> : <LoadFailure message={error} onRetry={retry} />;
  return (
    <Page title={title} column="form">
      <PageHeader title={title} backTo={routes.reels}>
        {unfinished && (
          <IconButton
            icon="trash-can-outline"
            label="Delete Reel"
            color="bad"
            onPress={() =>
              void dispatch(askToDeleteReel(unfinished.id)).then((deleted) => deleted && goBack(routes.ownProfile))
            }
          />
        )}
      </PageHeader>
      {value === undefined ? waiting : <ReelComposer unfinished={unfinished} />}
    </Page>
  );
}
