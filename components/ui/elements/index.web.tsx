// React Native for Web works out every element's styles and attributes anew at each render, which was most of the script
// that a list's row cost. With Tailwind's classes there is nothing to work out, so these are plain HTML.
import './elements.css';

import type { AnchorHTMLAttributes, HTMLAttributes, MouseEvent, ReactElement } from 'react';
import { Pressable } from 'react-native';

import { classes } from '@/components/ui/classes';
import { isWebLink } from '@/domain/text/webLink';
import { goTo } from '@/lib/device/navigation';
import icons from '@/lib/theme/icons.json';

import type { Action, BoxProps, ControlProps, FillImageProps, GlyphProps, WordsProps } from './props';

const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' };

/** A real anchor, so that a link can be copied or opened in a new tab. */
function anchorTo(href: string): Pick<AnchorHTMLAttributes<HTMLElement>, 'href' | 'target' | 'rel'> {
  if (href.startsWith('/')) return { href };
  return isWebLink(href) ? { href, ...NEW_TAB } : {};
}

function clickHandler({ href, onPress }: Action): (event: MouseEvent) => void {
  return (event) => {
    // As on a phone, only the innermost control hears a press.
    event.stopPropagation();
    if (!href?.startsWith('/')) return onPress?.();
    if (event.metaKey || event.ctrlKey || event.shiftKey || event.altKey) return;
    event.preventDefault();
    onPress?.();
    goTo(href);
  };
}

export function Box({ className, touchesPass, testID, accessible, ...props }: BoxProps): ReactElement {
  return (
    <div className={classes('box', touchesPass && `pass-${touchesPass}`, className)} data-testid={testID} {...props} />
  );
}

function typeStyle({ style, numberOfLines = 1 }: WordsProps): HTMLAttributes<HTMLElement>['style'] {
  const size = style && { fontSize: style.fontSize, lineHeight: `${style.lineHeight}px` };
  return numberOfLines > 1 ? { ...size, WebkitLineClamp: numberOfLines } : size;
}

export function Words(props: WordsProps): ReactElement {
  const { href, onPress, numberOfLines, selectable, role } = props;
  const Tag = href ? 'a' : 'span';
  return (
    <Tag
      className={classes(
        'words',
        !!numberOfLines && (numberOfLines === 1 ? 'one-line' : 'few-lines'),
        selectable === false && 'select-none',
        onPress && 'cursor-pointer',
        props.className,
      )}
      style={typeStyle(props)}
      dir={props.direction ?? 'auto'}
      role={role}
      aria-level={props['aria-level'] ?? (role === 'heading' ? 1 : undefined)}
      aria-hidden={props['aria-hidden']}
      aria-label={props['aria-label']}
      aria-live={props['aria-live']}
      data-testid={props.testID}
      data-ornament={props.ornament}
      onClick={href || onPress ? clickHandler(props) : undefined}
      {...(href && anchorTo(href))}
    >
      {props.children}
    </Tag>
  );
}

/** Browsers have no long press, so the few controls that take one get React Native for Web's. */
function HoldableControl({ href, onPress, role = href ? 'link' : 'button', ...props }: ControlProps): ReactElement {
  const click = clickHandler({ href, onPress });
  return (
    <Pressable
      role={role}
      onPress={(event) => click(event as unknown as MouseEvent)}
      {...(href && anchorTo(href))}
      {...props}
    />
  );
}

export function Control(props: ControlProps): ReactElement {
  const { href, onPress, onLongPress, className, testID, disabled, accessibilityHint, ...rest } = props;
  if (onLongPress) return <HoldableControl {...props} />;
  const shared = { className: classes('box control', className), 'data-testid': testID, onClick: clickHandler(props) };
  if (href && !disabled) return <a {...anchorTo(href)} {...shared} {...rest} />;
  return <button type="button" disabled={disabled} {...shared} {...rest} />;
}

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <span aria-hidden className="glyph" style={{ fontSize: size, color }}>
      {String.fromCodePoint(icons[name])}
    </span>
  );
}

export function FillImage({ uri, onError }: FillImageProps): ReactElement {
  // Without the key, a row that a list reuses would show its last picture until the new one came.
  return <img key={uri} src={uri} alt="" decoding="async" className="fill-image" onError={onError} />;
}
