import type { ReactElement } from 'react';

import { type ColorName, tint } from '@/lib/theme/tokens';

import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface PillProps {
  title: string;
  color?: ColorName;
  icon?: IconName;
  solid?: boolean;
}

/** A small tag that is not tappable, such as "Breaking". */
export function Pill({ title, color = 'soft', icon, solid }: PillProps): ReactElement {
  const ink = solid ? 'page' : color;
  return (
    <Box
      className="max-w-full flex-row items-center gap-1 self-start rounded-full border px-2 py-0.5"
      style={{ backgroundColor: tint(solid ? color : 'page', 1), borderColor: tint(color, 0.4) }}
    >
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Txt variant="badge" color={ink} numberOfLines={1} className="shrink uppercase tracking-[0.6px]">
        {title}
      </Txt>
    </Box>
  );
}
