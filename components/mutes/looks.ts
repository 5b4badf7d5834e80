import type { IconName } from '@/components/ui/Icon';
import type { MuteKind } from '@/domain/mutes/mute';
import type { ColorName } from '@/lib/theme/tokens';

export const MUTE_LOOKS: Record<MuteKind, { icon: IconName; color: ColorName; heading: string; effect: string }> = {
  word: {
    icon: 'format-quote-close',
    color: 'violet',
    heading: 'Words and phrases',
    effect: 'Matches whole words, whatever their case or accents. Muting “rain” leaves “train” alone.',
  },
  hashtag: {
    icon: 'pound',
    color: 'link',
    heading: 'Hashtags',
    effect: 'Hides posts that have the hashtag. Those with only the plain word stay.',
  },
  person: {
    icon: 'account-outline',
    color: 'orange',
    heading: 'People',
    effect: 'Hides their posts and notifications, and folds their messages. They aren’t told, and follows stay.',
  },
  source: {
    icon: 'newspaper-variant-outline',
    color: 'mint',
    heading: 'News sources',
    effect: 'Hides its articles, and posts that link to it. A story that others carry too stays, in their words.',
  },
};
