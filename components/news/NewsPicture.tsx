import { type ReactElement, useState } from 'react';

import { classes } from '@/components/ui/classes';
import { Box, FillImage } from '@/components/ui/elements';

/** A publisher's picture, in a box sized by `className`. Their links often die, and then it takes up no room at all. */
export function NewsPicture({ url, className }: { url: string | null; className: string }): ReactElement | null {
  // The address rather than a flag, since a list reuses this component for other stories.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (url === null || url === failedUrl) return null;
  return (
    <Box aria-hidden testID="news-picture" className={classes('native:overflow-hidden bg-raised', className)}>
      <FillImage uri={url} onError={() => setFailedUrl(url)} />
    </Box>
  );
}
