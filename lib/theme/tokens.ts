/** Every text colour here reaches 4.5:1 on `page`, `card`, `raised` and `hover`. */
export const colors = {
  page: '#0D0F14',
  card: '#161A22',
  raised: '#1C2028',
  hover: '#252930',
  line: '#2A2E38',
  rail: '#0A0C11',
  ink: '#F1F3F7',
  soft: '#9BA1B0',
  faint: '#888FA0',
  accent: '#0EA5E9',
  link: '#38BDF8',
  good: '#22C55E',
  bad: '#F15E5E',
  alert: '#F59E0B',
  heart: '#F55772',
} as const;
