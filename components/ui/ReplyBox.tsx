import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { isSubmitKey } from '@/lib/device/submitKey';

import { CharacterCounter } from './CharacterCounter';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';
import { Txt } from './Txt';

/** The counter appears once this share of the limit is used. */
const COUNTER_FROM = 0.8;

interface ReplyBoxProps extends TextBoxProps {
  value: string;
  /** The text's length and limit, in graphemes. */
  count: number;
  max: number;
  onSend(): void;
  sendLabel?: string;
  before?: ReactNode;
  /** Takes the send button's place while the box is empty, as a microphone does. */
  whenEmpty?: ReactNode;
}

/** The box at the foot of a thread or chat. It grows to four lines. */
export function ReplyBox({
  count,
  max,
  onSend,
  sendLabel = 'Send',
  before,
  whenEmpty,
  ...props
}: ReplyBoxProps): ReactElement {
  const canSend = count > 0 && count <= max;
  return (
    <View className="border-t border-line px-3 py-2">
      {count > max * COUNTER_FROM && (
        <View className="items-end px-2 pb-1">
          <CharacterCounter count={count} max={max} />
        </View>
      )}
      <View className="flex-row items-end gap-1.5">
        {before}
        <View className="flex-1 overflow-hidden rounded-3xl border border-line bg-card web:focus-within:border-link">
          {/* An unseen copy of the text sets the height, since a browser's text area does not grow by itself. */}
          <Txt
            aria-hidden
            variant="control"
            weight="plain"
            className="max-h-[110px] px-4 py-[11px] opacity-0 web:invisible"
          >
            {`${props.value}\u200b`}
          </Txt>
          <TextBox
            multiline
            className="absolute inset-0 h-full w-full px-4 py-[11px] web:placeholder:truncate"
            onKeyPress={(event) => {
              if (!isSubmitKey(event)) return;
              event.preventDefault();
              if (canSend) onSend();
            }}
            {...props}
          />
        </View>
        {(count === 0 && whenEmpty) || (
          <IconButton icon="arrow-up" look="accent" label={sendLabel} disabled={!canSend} onPress={onSend} />
        )}
      </View>
    </View>
  );
}
