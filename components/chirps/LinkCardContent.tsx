import type { ReactElement } from 'react';

import { NewsPicture } from '@/components/news/NewsPicture';
import { Box } from '@/components/ui/elements';
import { Txt } from '@/components/ui/Txt';
import type { NewsRef } from '@/domain/news/news';

/** What a link card shows, for a frame that lays its children out in a row. */
export function LinkCardContent({ newsRef: { title, domain, imageUrl } }: { newsRef: NewsRef }): ReactElement {
  return (
    <>
      <NewsPicture url={imageUrl} className="min-h-[76px] w-[76px] self-stretch" />
      <Box className="flex-1 justify-center gap-0.5 px-3 py-2.5">
        <Txt variant="meta" color="soft" numberOfLines={1}>
          {domain}
        </Txt>
        <Txt variant="row" weight="strong" directionOf={title} numberOfLines={3}>
          {title}
        </Txt>
      </Box>
    </>
  );
}
