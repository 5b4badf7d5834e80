import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/lib/theme/tokens';

import { classes } from './classes';
import { MAX_TEXT_SCALE } from './Txt';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** What a screen reader calls the field. */
  label: string;
}

/** A text input in the theme's type and colours, with no frame. */
export function TextBox({ label, className, ...props }: TextBoxProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      keyboardAppearance="dark"
      placeholderTextColor={colors.faint}
      cursorColor={colors.link}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={classes('min-w-0 font-plain text-[16px] text-ink', props.multiline && 'leading-[22px]', className)}
      {...props}
    />
  );
}
