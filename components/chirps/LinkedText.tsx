import { type ReactElement, useMemo } from 'react';

import { Words } from '@/components/ui/elements';
import { Txt, type TxtProps } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { spansOf, type TextSpan } from '@/domain/text/spans';
import { keptWhole } from '@/lib/format/direction';

interface LinkedTextProps extends Omit<TxtProps, 'children'> {
  text: string;
}

function hrefOf({ kind, value }: TextSpan): string {
  if (kind === 'hashtag') return routes.hashtag(value);
  return kind === 'mention' ? routes.profile(value) : value;
}

/** What a person wrote, running in its own direction, with tappable hashtags, mentions and links. */
export function LinkedText({ text, ...props }: LinkedTextProps): ReactElement {
  // Dark text means a bright fill behind it, on which the link colour could not be read.
  const look = props.color === 'page' ? 'font-strong underline' : 'font-strong text-link web:hover:underline';
  const pieces = useMemo(
    () =>
      spansOf(text).map((span) =>
        span.kind === 'plain' ? (
          span.text
        ) : (
          <Words key={span.start} className={look} href={hrefOf(span)}>
            {keptWhole(span.text, text)}
          </Words>
        ),
      ),
    [look, text],
  );
  return (
    <Txt directionOf={text} {...props}>
      {pieces}
    </Txt>
  );
}
