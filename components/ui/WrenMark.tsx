import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MARK_BIRD, MARK_BOX, MARK_WIRE } from '@/lib/theme/mark';
import { colors } from '@/lib/theme/tokens';

export function WrenMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_BOX} ${MARK_BOX}`}>
      <Path d={MARK_WIRE} stroke={colors.link} strokeWidth={2.5} strokeLinecap="round" fill="none" />
      <Path d={MARK_BIRD} fill={colors.orange} fillRule="evenodd" />
    </Svg>
  );
}
