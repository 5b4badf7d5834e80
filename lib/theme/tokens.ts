/** Every text colour here reaches 4.5:1 on `page`, `card`, `raised` and `hover`. Text on a bright fill is `page`. */
export const colors = {
  page: '#0D0F14',
  card: '#161A22',
  raised: '#1C2028',
  hover: '#252930',
  line: '#2A2E38',
  rail: '#0A0C11',
  sheet: '#11141B',
  ink: '#F1F3F7',
  soft: '#9BA1B0',
  faint: '#888FA0',
  accent: '#0EA5E9',
  link: '#38BDF8',
  good: '#22C55E',
  bad: '#F15E5E',
  alert: '#F59E0B',
  heart: '#F55772',
  violet: '#A78BFA',
  orange: '#FB923C',
  mint: '#34D399',
  white: '#FFFFFF',
  black: '#000000',
} as const;

export type ColorName = keyof typeof colors;

/** A colour at an opacity from 0 to 1, for props that take no class. */
export function tint(color: ColorName, opacity: number): string {
  return (
    colors[color] +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Size and line height, in pixels. */
export const typeScale = {
  wordmark: [44, 50],
  display: [32, 40],
  title: [22, 28],
  name: [20, 26],
  heading: [17, 23],
  control: [16, 22],
  body: [15, 21],
  row: [14, 19],
  small: [13, 18],
  meta: [12, 16],
  badge: [10, 14],
} as const;

/** One face for each weight, since a phone cannot pick among a custom font's weights. */
export const fontFaces = { plain: 'Inter_400Regular', strong: 'Inter_600SemiBold', heavy: 'Inter_700Bold' } as const;

/** Window widths from which the tabs become an icon rail, and the rail a sidebar. */
export const breakpoints = { rail: 768, sidebar: 1024 } as const;
