import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { FEED_WINDOW_MS, type RankFactors } from '@/domain/feed/ranking';
import type { FeedRow } from '@/domain/feed/row';
import { HOUR_MS } from '@/domain/time';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { explainFactors, factorFigure, type FactorName } from '@/lib/feed/explanation';
import { fullTime } from '@/lib/format/time';
import { selectChirp, selectUser } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';
import type { RootState } from '@/lib/store/store';
import type { ColorName } from '@/lib/theme/tokens';

import { SeeLess } from './SeeLess';

const FACTOR_LOOKS: Record<FactorName, { icon: IconName; color: ColorName }> = {
  recency: { icon: 'clock-outline', color: 'mint' },
  engagement: { icon: 'heart-outline', color: 'heart' },
  interest: { icon: 'star-outline', color: 'violet' },
  follow: { icon: 'account-check-outline', color: 'link' },
};

const ON_TOP = {
  own: 'You wrote this. Your new Chirps sit on top until you refresh, and after that they are ranked like any other.',
  new: 'This is near the top because you asked to see what’s new. When you refresh, its score alone places it.',
};

function selectAuthorName(state: RootState, { kind, id }: FeedRow): string | null {
  if (kind === 'news') return null;
  const author = selectUser(state, selectChirp(state, id)?.authorId ?? '');
  if (!author) return 'its author';
  return author.id === selectViewerId(state) ? 'yourself' : `@${author.handle}`;
}

function Sum({ factors, author }: { factors: RankFactors; author: string | null }): ReactElement {
  return (
    <Card>
      {explainFactors(factors.facts, author).map(([name, { fact, rule }]) => {
        const counts = name === 'recency' || factors[name] !== 1;
        const { icon, color } = FACTOR_LOOKS[name];
        return (
          <View key={name} testID={`factor-${name}`} className="flex-row items-center gap-3 border-b border-line p-3">
            <IconTile icon={icon} color={counts ? color : 'faint'} />
            <View className="flex-1">
              <Txt variant="row" weight="strong" color={counts ? 'ink' : 'soft'}>
                {fact}
              </Txt>
              <Txt variant="meta" color="faint">
                {rule}
              </Txt>
            </View>
            <Txt variant="control" color={counts ? 'ink' : 'faint'}>
              ×{factorFigure(factors[name])}
            </Txt>
          </View>
        );
      })}
      <View className="flex-row items-center justify-between bg-raised p-3">
        <Txt variant="label" color="soft">
          Score
        </Txt>
        <Txt variant="heading" testID="score">
          {factorFigure(factors.score)}
        </Txt>
      </View>
    </Card>
  );
}

/** Why a row of For you stands where it does. Every figure is the one that the server ranked it by. */
export function WhySheet({ row, onDone }: { row: FeedRow; onDone(): void }): ReactElement {
  const { factors, onTop } = row;
  const author = useAppSelector((state) => selectAuthorName(state, row));
  return (
    <View className="gap-3 px-5 pb-2">
      {onTop && <Notice icon="pin-outline" message={ON_TOP[onTop]} />}
      {factors && (
        <>
          <Txt variant="row" color="soft">
            This feed ranks the last {FEED_WINDOW_MS / HOUR_MS} hours by score: these four numbers multiplied, and
            nothing else.
          </Txt>
          <Sum factors={factors} author={author} />
          <Txt variant="meta" color="faint">
            As things stood at {fullTime(factors.facts.at)}
          </Txt>
          <SeeLess row={row} interests={factors.facts.interests} onDone={onDone} />
        </>
      )}
    </View>
  );
}
