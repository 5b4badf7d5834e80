import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { classes } from './classes';
import { TextBox, type TextBoxProps } from './TextBox';
import { Txt } from './Txt';

interface TextFieldProps extends TextBoxProps {
  hint?: string;
  error?: string;
  /** For a field whose icon and placeholder say enough. Screen readers still hear the label. */
  hideLabel?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  /** Sits opposite the label, as a character counter does. */
  aside?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  hideLabel,
  before,
  after,
  aside,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? 'border-link' : 'border-line';
  return (
    <View className={classes('gap-2', className)}>
      {!hideLabel && (
        <View className="flex-row items-center justify-between">
          <Txt variant="row" weight="strong" color="soft" aria-hidden>
            {label}
          </Txt>
          {aside}
        </View>
      )}
      <View
        className={classes(
          'flex-row items-center gap-2 rounded-xl border bg-card pl-4',
          !after && 'pr-4',
          error ? 'border-bad' : calmBorder,
        )}
      >
        {before}
        <TextBox
          label={label}
          accessibilityHint={error ?? hint}
          className={classes('flex-1 py-3', props.multiline ? 'min-h-24' : 'min-h-12')}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {after}
      </View>
      {Boolean(error ?? hint) && (
        <Txt variant="meta" color={error ? 'bad' : 'faint'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Txt>
      )}
    </View>
  );
}
