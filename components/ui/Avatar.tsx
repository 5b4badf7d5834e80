import { type ReactElement, useState } from 'react';

import { type ColorName, tint } from '@/lib/theme/tokens';

import { Box, FillImage } from './elements';
import { Txt } from './Txt';

const TINTS: readonly ColorName[] = ['link', 'violet', 'orange', 'mint', 'alert'];

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

function tintOf(name: string): ColorName {
  return TINTS[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TINTS.length] ?? 'link';
}

/** Decorative: a name always stands beside it. The initials show until the photo has loaded, or if it never does. */
export function Avatar({ name, uri, size = 40 }: { name: string; uri?: string | null; size?: number }): ReactElement {
  const [failedUri, setFailedUri] = useState<string>();
  const color = tintOf(name);
  return (
    <Box
      aria-hidden
      className="items-center justify-center native:overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: tint(color, 0.16) }}
    >
      <Txt
        weight="strong"
        color={color}
        allowFontScaling={false}
        selectable={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        ornament={initialsOf(name)}
      />
      {uri && uri !== failedUri ? <FillImage uri={uri} onError={() => setFailedUri(uri)} /> : null}
    </Box>
  );
}
