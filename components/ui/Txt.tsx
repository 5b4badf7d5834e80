import type { ReactElement } from 'react';

import { textDirection } from '@/lib/format/direction';
import type { ColorName } from '@/lib/theme/tokens';

import { classes } from './classes';
import { Words } from './elements';
import type { WordsProps } from './elements/props';

/** How far a phone's large-text setting enlarges type. */
export const MAX_TEXT_SCALE = 2;

const WEIGHTS = { plain: 'font-plain', strong: 'font-strong', heavy: 'font-heavy' };

const VARIANTS = {
  wordmark: ['text-wordmark tracking-[-1.5px]', 'heavy'],
  display: ['text-display tracking-[-0.8px]', 'heavy'],
  title: ['text-title tracking-[-0.4px]', 'heavy'],
  name: ['text-name tracking-[-0.3px]', 'heavy'],
  heading: ['text-heading', 'heavy'],
  control: ['text-control', 'strong'],
  body: ['text-body', 'plain'],
  row: ['text-row', 'plain'],
  small: ['text-small', 'plain'],
  meta: ['text-meta', 'plain'],
  label: ['text-meta uppercase tracking-[1.2px]', 'heavy'],
  badge: ['text-badge', 'heavy'],
} as const;

const COLORS: Record<string, string> = {
  ink: 'text-ink',
  soft: 'text-soft',
  faint: 'text-faint',
  page: 'text-page',
  link: 'text-link',
  accent: 'text-accent',
  good: 'text-good',
  bad: 'text-bad',
  alert: 'text-alert',
  heart: 'text-heart',
  violet: 'text-violet',
  orange: 'text-orange',
  mint: 'text-mint',
  white: 'text-white',
} satisfies Partial<Record<ColorName, string>>;

export interface TxtProps extends Omit<WordsProps, 'direction'> {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHTS;
  color?: ColorName;
  /** For what a person wrote: the text from which to take direction and alignment. Phones don't do that by themselves. */
  directionOf?: string;
}

export function Txt({
  variant = 'body',
  weight,
  color = 'ink',
  directionOf,
  className,
  ...props
}: TxtProps): ReactElement {
  const [size, usualWeight] = VARIANTS[variant];
  return (
    <Words
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={classes(size, WEIGHTS[weight ?? usualWeight], COLORS[color], className)}
      direction={directionOf === undefined ? undefined : textDirection(directionOf)}
      {...props}
    />
  );
}
