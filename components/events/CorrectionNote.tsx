import type { ReactElement, ReactNode } from 'react';

import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { selectIsQueued } from '@/lib/events/amendments';
import { shortAge } from '@/lib/format/time';
import { useAppSelector } from '@/lib/store/hooks';
import { useNow } from '@/lib/store/useNow';

interface CorrectionNoteProps {
  chirpId: string;
  at: number;
  /** Its text. */
  children: ReactNode;
}

export function CorrectionNote({ chirpId, at, children }: CorrectionNoteProps): ReactElement {
  const queued = useAppSelector((state) => selectIsQueued(state, 'correction', chirpId));
  const when = useNow((now) => (queued ? 'not sent yet' : shortAge(at, now)));
  return (
    <Box
      testID="correction"
      className="mt-2.5 gap-1 rounded-xl border border-violet/30 bg-violet/10 px-3 py-2.5"
      touchesPass="self"
    >
      <Box className="flex-row flex-wrap items-center gap-x-1" touchesPass="all">
        <Icon name="pencil" size={14} color="violet" />
        <Txt variant="small" weight="strong" color="violet">
          Correction
        </Txt>
        <Txt variant="small" color="soft">
          {`· ${when}`}
        </Txt>
      </Box>
      {children}
    </Box>
  );
}
