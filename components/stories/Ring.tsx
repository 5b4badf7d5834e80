import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { UserAvatar } from '@/components/people/UserAvatar';
import { classes } from '@/components/ui/classes';
import { Box } from '@/components/ui/elements';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { RingState } from '@/domain/stories/rings';
import { colors } from '@/lib/theme/tokens';

interface RingProps {
  userId: string;
  state: RingState;
  name: string;
  label: string;
  href: string;
}

/** An unseen ring is thick as well as bright, so that colour is not the only difference. */
export function Ring({ userId, state, name, label, href }: RingProps): ReactElement {
  return (
    <Tap href={href} label={label} className="w-20 items-center gap-1 rounded-2xl pt-1">
      <Box
        className={classes(
          'h-16 w-16 items-center justify-center overflow-hidden rounded-full',
          state === 'seen' && 'border border-white/30',
        )}
      >
        {state === 'unseen' && (
          <LinearGradient
            colors={[colors.orange, colors.violet, colors.link]}
            start={{ x: 0, y: 1 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Box className="rounded-full bg-page p-[3px]">
          <UserAvatar userId={userId} size={state === 'none' ? 58 : 52} />
        </Box>
      </Box>
      <Txt
        variant="meta"
        color={state === 'unseen' ? 'ink' : 'soft'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="max-w-full px-1"
      >
        {name}
      </Txt>
    </Tap>
  );
}
