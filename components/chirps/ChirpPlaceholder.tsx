import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { passThrough } from '@/components/ui/passThrough';
import { Txt } from '@/components/ui/Txt';
import type { Chirp } from '@/domain/chirps/chirp';
import { useUser } from '@/lib/people/useUser';

function wordsFor(chirp: Chirp | undefined, authorDeleted: boolean): string {
  if (authorDeleted) return 'Chirp by a deleted user';
  if (chirp?.status === 'removed') return 'Chirp deleted';
  return chirp?.status === 'hidden' ? 'Chirp hidden by moderators' : 'Chirp unavailable';
}

/** Stands in for a Chirp that is deleted, hidden, missing, or kept from the viewer by a block. */
export function ChirpPlaceholder({ chirp }: { chirp: Chirp | undefined }): ReactElement {
  const author = useUser(chirp?.authorId ?? '');
  return (
    <Card className="min-h-12 flex-row items-center gap-2.5 px-3 py-2" style={passThrough.all}>
      <Icon name={chirp?.status === 'removed' ? 'trash-can-outline' : 'eye-off-outline'} size={18} color="faint" />
      <Txt variant="row" color="soft" className="shrink">
        {wordsFor(chirp, author?.deleted ?? false)}
      </Txt>
    </Card>
  );
}
