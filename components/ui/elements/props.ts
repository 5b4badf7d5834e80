import type { ReactNode } from 'react';
import type { PressableProps, TextProps, ViewProps } from 'react-native';

import type { IconName } from '@/lib/theme/iconName';

type Semantics = Pick<ViewProps, 'role' | 'testID' | 'aria-hidden' | 'aria-label' | 'aria-live'>;

/** For values that are worked out as the app runs. These mean the same to a phone and to a browser. */
interface Measures {
  width?: number;
  height?: number;
  aspectRatio?: number;
  borderRadius?: number;
  borderColor?: string;
  backgroundColor?: string;
}

interface ElementProps extends Semantics {
  className?: string;
  children?: ReactNode;
}

export interface BoxProps extends ElementProps, Pick<ViewProps, 'accessible'> {
  style?: Measures;
  /** Lets touches reach what is behind: past the box but not its children, or past both. */
  touchesPass?: 'self' | 'all';
}

export interface Action {
  /** An app path or a web address, which makes this a link. */
  href?: string;
  onPress?(): void;
}

type PhoneText = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'suppressHighlighting'>;

export interface WordsProps extends ElementProps, Action, PhoneText, Pick<TextProps, 'numberOfLines' | 'selectable'> {
  style?: { fontSize: number; lineHeight: number };
  /** Letters to draw in place of children, which voice control must not take for part of the name of a link around them. */
  ornament?: string;
  direction?: 'ltr' | 'rtl';
  'aria-level'?: number;
}

type ControlState = Pick<ViewProps, 'aria-busy' | 'aria-checked' | 'aria-expanded' | 'aria-selected' | 'tabIndex'>;

export interface ControlProps extends ElementProps, Action, ControlState, Pick<PressableProps, 'accessibilityHint'> {
  style?: Measures;
  disabled?: boolean;
  onLongPress?(): void;
}

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export interface FillImageProps {
  uri: string;
  onError(): void;
}
