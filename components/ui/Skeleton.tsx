import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { glide, prefersReducedMotion } from '@/lib/device/motion';

import { classes } from './classes';
import { Box } from './elements';

const PULSE_MS = 1100;

/** One grey block, sized and rounded by its class. */
export function Bone({ className }: { className: string }): ReactElement {
  return <Box className={classes('bg-white/10', className)} />;
}

/** Pulses the bones inside it, which should have the real content's geometry. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0.5));
  useEffect(() => {
    if (prefersReducedMotion()) return;
    const pulse = Animated.loop(Animated.sequence([glide(opacity, 0.8, PULSE_MS), glide(opacity, 0.5, PULSE_MS)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

/** Rows of an avatar and lines of text, which is the shape of most lists. */
export function RowsSkeleton({ rows = 6, lines = 2 }: { rows?: number; lines?: 1 | 2 }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, row) => (
        <Box key={row} className="flex-row gap-3 px-4 py-3.5">
          <Bone className="h-10 w-10 rounded-full" />
          <Box className="flex-1 gap-2.5 pt-1">
            <Bone className="h-3 w-2/5 rounded-md" />
            {lines === 2 && <Bone className="h-3 w-full rounded-md" />}
            <Bone className="h-3 w-3/4 rounded-md" />
          </Box>
        </Box>
      ))}
    </Skeleton>
  );
}
