import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { ChirpPreview } from '@/components/chirps/ChirpPreview';
import { LinkedText } from '@/components/chirps/LinkedText';
import { ReelPreview } from '@/components/reels/ReelPreview';
import { classes } from '@/components/ui/classes';
import { Txt } from '@/components/ui/Txt';
import { summaryOf } from '@/domain/chat/wording';

import { type BubbleProps, MessageStamp } from './MessageStamp';
import { PictureBubble } from './PictureBubble';
import { VoiceNote } from './VoiceNote';

const MENU_ACTIONS = [{ name: 'menu', label: 'Message actions' }];
const WORDS = 'flex-row flex-wrap items-end gap-x-2 px-3 py-2';

interface HoldableProps {
  /** Whether a screen reader takes it as one thing. One with a control inside must leave that reachable. */
  whole?: boolean;
  className: string;
  onMenu(): void;
  children: ReactNode;
}

/** Opens the menu when held. It is not a button, since it may have links and buttons inside. */
function Holdable({ whole = false, onMenu, ...props }: HoldableProps): ReactElement {
  return (
    <Pressable
      accessible={whole}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={onMenu}
      onLongPress={onMenu}
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      {...props}
      className={classes('web:cursor-auto', props.className)}
    />
  );
}

export function Bubble({
  endsRun,
  onView,
  ...props
}: BubbleProps & { endsRun: boolean; onView(): void }): ReactElement {
  const { message, own, onMenu } = props;
  const { kind, status, text = '', sharedId } = message;
  const shape = classes('rounded-[18px]', endsRun && (own ? 'rounded-br-md' : 'rounded-bl-md'));
  const fill = own ? 'bg-accent' : 'bg-raised';

  if (status !== 'sent') {
    return (
      <Holdable whole onMenu={onMenu} className={classes(shape, WORDS, 'border border-line')}>
        <Txt variant="row" color="faint" className="shrink">
          {summaryOf(message)}
        </Txt>
        <MessageStamp {...props} color="faint" />
      </Holdable>
    );
  }
  if (kind === 'image' || kind === 'video') return <PictureBubble {...props} shape={shape} onView={onView} />;
  if (kind === 'voice') {
    return (
      <Holdable onMenu={onMenu} className={classes(shape, fill)}>
        <VoiceNote {...props} />
      </Holdable>
    );
  }
  if (sharedId) {
    return (
      <View className={classes('max-w-full', kind === 'chirpShare' && 'w-[300px]')}>
        {kind === 'chirpShare' ? <ChirpPreview chirpId={sharedId} /> : <ReelPreview reelId={sharedId} />}
        {/* The card takes its own touches, so its caption is what can be held. */}
        <Holdable whole onMenu={onMenu} className="min-h-8 flex-row flex-wrap items-center gap-x-2 px-2 py-1.5">
          <Txt variant="meta" color="faint">
            {summaryOf(message)}
          </Txt>
          <MessageStamp {...props} color="faint" />
        </Holdable>
      </View>
    );
  }
  return (
    <Holdable whole onMenu={onMenu} className={classes(shape, fill, WORDS)}>
      <LinkedText text={text} color={own ? 'page' : 'ink'} className="max-w-full shrink" />
      <MessageStamp {...props} color={own ? 'page' : 'faint'} />
    </Holdable>
  );
}
