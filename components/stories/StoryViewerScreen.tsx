import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { classes } from '@/components/ui/classes';
import { Page } from '@/components/ui/Page';
import { passThrough } from '@/components/ui/passThrough';
import { goBack } from '@/lib/device/navigation';
import { useRingOrder } from '@/lib/stories/rings';

import { AuthorStories } from './AuthorStories';
import { useViewerControls } from './useViewerControls';

/** Plays an author's Stories, and then those of the rings after theirs. */
export function StoryViewerScreen({ authorId }: { authorId: string }): ReactElement {
  const rings = useRingOrder();
  // Frozen, because watching a ring moves it to the back of the row.
  const [authors] = useState(rings.includes(authorId) ? rings : [authorId]);
  const [{ place, rewinds }, setPosition] = useState({ place: authors.indexOf(authorId), rewinds: 0 });
  const controls = useViewerControls();

  const pull = useSharedValue(0);
  const pulled = useAnimatedStyle(() => ({
    transform: [{ translateY: pull.get() }, { scale: interpolate(pull.get(), [0, 600], [1, 0.8]) }],
  }));

  // A Story can end in the same moment as a tap on Close, and that must go back only once.
  const closed = useRef(false);
  const close = useCallback(() => {
    if (!closed.current) goBack();
    closed.current = true;
  }, []);

  function moveBy(step: 1 | -1): void {
    controls.setHeld(false);
    if (place + step === authors.length) close();
    else setPosition({ place: place + step, rewinds: step < 0 ? rewinds + 1 : rewinds });
  }

  return (
    <Page title="Stories" column="full" edgeToEdge>
      <GestureHandlerRootView style={styles.stage}>
        <Animated.View style={[StyleSheet.absoluteFill, pulled]}>
          {authors.slice(place, place + 2).map((id) => {
            const active = id === authors[place];
            return (
              <View
                key={`${id} ${rewinds}`}
                aria-hidden={!active}
                className={classes('absolute inset-0', active ? 'z-10' : 'opacity-0')}
                style={!active && passThrough.all}
              >
                <AuthorStories
                  authorId={id}
                  active={active}
                  controls={controls}
                  pull={pull}
                  onPreviousAuthor={place > 0 ? () => moveBy(-1) : undefined}
                  onNextAuthor={() => moveBy(1)}
                  onClose={close}
                />
              </View>
            );
          })}
        </Animated.View>
      </GestureHandlerRootView>
    </Page>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
