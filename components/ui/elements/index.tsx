import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { passThrough } from '@/components/ui/passThrough';
import { isWebLink } from '@/domain/text/webLink';
import { goTo } from '@/lib/device/navigation';

import type { Action, BoxProps, ControlProps, FillImageProps, GlyphProps, WordsProps } from './props';

const DIRECTIONS = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});

function pressHandler({ href, onPress }: Action): Action['onPress'] {
  if (!href) return onPress;
  return () => {
    onPress?.();
    if (href.startsWith('/')) goTo(href);
    else if (isWebLink(href)) void openURL(href);
  };
}

/** A view that only holds and lays out. One that is measured or takes gestures is React Native's `View`. */
export function Box({ touchesPass, style, ...props }: BoxProps): ReactElement {
  return <View style={touchesPass ? [passThrough[touchesPass], style] : style} {...props} />;
}

/** Text with no look of its own, for `Txt` and the links inside it. */
export function Words({ href, onPress, direction, style, ornament, children, ...props }: WordsProps): ReactElement {
  return (
    <Text
      role={href ? 'link' : undefined}
      style={direction ? [DIRECTIONS[direction], style] : style}
      onPress={pressHandler({ href, onPress })}
      {...props}
    >
      {ornament ?? children}
    </Text>
  );
}

/** A button or link with no look of its own, for `Tap`. */
export function Control({ href, onPress, role = href ? 'link' : 'button', ...props }: ControlProps): ReactElement {
  return <Pressable role={role} onPress={pressHandler({ href, onPress })} {...props} />;
}

/** Its box is fixed, so nothing moves when the font arrives. */
export function Glyph({ size, ...props }: GlyphProps): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden size={size} style={{ width: size, height: size, lineHeight: size }} {...props} />
  );
}

/** A decorative picture that covers its parent. */
export function FillImage({ uri, onError }: FillImageProps): ReactElement {
  return <Image alt="" source={uri} recyclingKey={uri} style={StyleSheet.absoluteFill} onError={onError} />;
}
