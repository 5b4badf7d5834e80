import type { ReactElement } from 'react';

import { CommunityReport } from '@/components/events/CommunityReport';
import { CorrectionNote } from '@/components/events/CorrectionNote';
import { Card, CARD_FRAME } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Chirp } from '@/domain/chirps/chirp';
import { routes } from '@/domain/routes';
import { quoted } from '@/lib/format/quoted';
import type { ColorName } from '@/lib/theme/tokens';

import { LinkCardContent } from './LinkCardContent';
import { LinkedText } from './LinkedText';

/** Room for any Chirp that is not mostly line breaks. */
const MAX_LINES_IN_LIST = 20;

interface ChirpBodyProps {
  chirp: Chirp;
  /** A `preview` sits inside a link, so nothing in it can be tapped. */
  size: 'row' | 'focus' | 'preview';
  /** Follows a report's place. */
  note?: string;
  onPressText?(): void;
}

interface WordsProps extends Pick<ChirpBodyProps, 'size' | 'onPressText'> {
  text: string;
  color?: ColorName;
}

function Words({ size, onPressText, text, color }: WordsProps): ReactElement {
  if (size === 'focus') return <LinkedText text={text} color={color} variant="heading" weight="plain" selectable />;
  const look = { color, numberOfLines: text.includes('\n') ? MAX_LINES_IN_LIST : undefined };
  if (size === 'row') return <LinkedText text={text} {...look} suppressHighlighting onPress={onPressText} />;
  return (
    <Txt directionOf={text} {...look}>
      {quoted(text)}
    </Txt>
  );
}

/** All that a visible Chirp says, wherever it is shown: its text, correction and link card, and how a report stands. */
export function ChirpBody({ chirp, size, note, onPressText }: ChirpBodyProps): ReactElement {
  const { id, text, correction, newsRef } = chirp;
  const content = (color?: ColorName): ReactElement => (
    <>
      <Words text={text} color={color} size={size} onPressText={onPressText} />
      {correction && (
        <CorrectionNote chirpId={id} at={correction.at}>
          <Words text={correction.text} size={size} onPressText={onPressText} />
        </CorrectionNote>
      )}
      {newsRef && size === 'preview' && (
        <Card className="mt-2 flex-row">
          <LinkCardContent newsRef={newsRef} />
        </Card>
      )}
      {newsRef && size !== 'preview' && (
        <Tap
          href={routes.news(newsRef.clusterId)}
          className={classes(CARD_FRAME, 'mt-2.5 flex-row web:hover:bg-raised')}
        >
          <LinkCardContent newsRef={newsRef} />
        </Tap>
      )}
    </>
  );
  if (!chirp.isReport) return content();
  return (
    <CommunityReport report={chirp} note={note} inert={size === 'preview'}>
      {content}
    </CommunityReport>
  );
}
