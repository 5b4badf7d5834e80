import { createElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';
import { openSheet, type SheetAction } from '@/components/ui/sheets';
import type { MuteKind, MuteTarget } from '@/domain/mutes/mute';
import type { Subject } from '@/domain/people/lens';
import { hashtagsIn } from '@/domain/text/spans';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectMutesOf, unmute } from '@/lib/mutes/mutes';
import { selectTargetName } from '@/lib/mutes/wording';
import type { AppThunk } from '@/lib/store/store';

const MOST_HASHTAGS_OFFERED = 5;

const MuteSheet = lazyScreen(async () => (await import('./MuteSheet')).MuteSheet);

/** Asks how long to mute for, and which of the targets if there are several. */
export const openMuteSheet =
  (...targets: [MuteTarget, ...MuteTarget[]]): AppThunk =>
  (_dispatch, getState) =>
    openSheet({
      title: targets.length > 1 ? 'Mute' : `Mute ${selectTargetName(getState(), targets[0])}`,
      render: (close) => createElement(MuteSheet, { targets, onDone: close }),
    });

function targetsIn({ authorId, text, publishers = [] }: Subject): MuteTarget[] {
  const all = (kind: MuteKind, values: readonly string[]): MuteTarget[] => values.map((value) => ({ kind, value }));
  return [
    ...all('person', authorId ? [authorId] : []),
    ...all('source', publishers),
    ...all('hashtag', hashtagsIn(text ?? '').slice(0, MOST_HASHTAGS_OFFERED)),
  ];
}

/** The "Mute" row of any menu, which offers the subject's author, outlets and hashtags. The viewer's own has none. */
export const muteAction =
  (subject: Subject): AppThunk<SheetAction | null> =>
  (dispatch, getState) => {
    const [first, ...others] = subject.authorId === selectViewerId(getState()) ? [] : targetsIn(subject);
    if (!first) return null;
    const name = selectTargetName(getState(), first);
    if (selectMutesOf(getState(), first).length > 0)
      return { icon: 'volume-high', title: `Unmute ${name}`, onPress: () => dispatch(unmute(first)) };

    return {
      icon: 'volume-off',
      title: others[0] ? `Mute ${name} or a ${others[0].kind}` : `Mute ${name}`,
      onPress: () => dispatch(openMuteSheet(first, ...others)),
    };
  };
