import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useAncestors } from '@/lib/chirps/thread';

import { ChirpRow } from './ChirpRow';

export function ThreadAncestors({ parentId }: { parentId: string }): ReactElement {
  const { pages, ids } = useAncestors(parentId);
  if (ids.length === 0 && pages.activity === 'loading') return <RowsSkeleton rows={1} />;
  return (
    <>
      {(pages.hasMore || (pages.error !== null && ids.length === 0)) && (
        <Button
          small
          look="text"
          icon={pages.error ? 'refresh' : 'arrow-up'}
          title={pages.error ? 'Earlier Chirps didn’t load. Try again' : 'Show earlier Chirps'}
          busy={pages.activity === 'paging'}
          className="ml-3 self-start"
          onPress={pages.error ? pages.retry : pages.loadMore}
        />
      )}
      {ids.map((id) => (
        <ChirpRow key={id} chirpId={id} inThread="ancestor" />
      ))}
    </>
  );
}
