import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CARD_FRAME } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { passThrough } from '@/components/ui/passThrough';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Chirp } from '@/domain/chirps/chirp';
import { distinct } from '@/domain/collections';
import { routes } from '@/domain/routes';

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

/** All that a visible Chirp says, wherever it is shown: its report label, its text and its link card. */
export function ChirpBody({ chirp, size, note, onPressText }: ChirpBodyProps): ReactElement {
  const { text, isReport, place, newsRef } = chirp;
  return (
    <>
      {isReport && (
        <View className="mb-1 mt-0.5 flex-row items-center gap-1" style={passThrough.all}>
          <Icon name="map-marker-radius" size={15} color="alert" />
          <Txt variant="small" weight="strong" color="alert" className="shrink">
            {distinct(['Community report', place?.city, note]).join(' · ')}
          </Txt>
        </View>
      )}
      {size === 'row' && (
        <LinkedText text={text} numberOfLines={MAX_LINES_IN_LIST} suppressHighlighting onPress={onPressText} />
      )}
      {size === 'focus' && <LinkedText text={text} variant="heading" weight="plain" selectable />}
      {size === 'preview' && (
        <Txt directionOf={text} numberOfLines={MAX_LINES_IN_LIST}>
          {text}
        </Txt>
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
}
