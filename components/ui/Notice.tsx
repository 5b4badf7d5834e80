import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

const TONES = {
  info: ['border-line bg-raised', 'soft', 'information-outline'],
  warning: ['border-alert/30 bg-alert/10', 'alert', 'alert-outline'],
  error: ['border-bad/30 bg-bad/10', 'bad', 'alert-circle-outline'],
  success: ['border-good/30 bg-good/10', 'good', 'check-circle-outline'],
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** A small button. */
  action?: ReactNode;
  className?: string;
}

export function Notice({ message, tone = 'info', icon, action, className }: NoticeProps): ReactElement {
  const [surface, color, usualIcon] = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      className={classes('flex-row flex-wrap items-center justify-end rounded-xl border pl-3', surface, className)}
    >
      <Icon name={icon ?? usualIcon} color={color} size={18} />
      <Txt variant="small" className="min-w-36 flex-1 p-2.5">
        {message}
      </Txt>
      {action}
    </View>
  );
}
