import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/tokens';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Txt } from './Txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorName;
  /** What to do next: a button or two. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, color, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-form items-center gap-2 self-center px-6 py-10">
      <IconTile icon={icon} color={color} size={56} />
      <Txt variant="heading" role="heading" aria-level={2} className="mt-2 text-center">
        {title}
      </Txt>
      {message ? (
        <Txt variant="row" color="soft" className="text-center">
          {message}
        </Txt>
      ) : null}
      {children ? <View className="mt-2 flex-row flex-wrap justify-center gap-x-2">{children}</View> : null}
    </View>
  );
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  onRetry,
}: {
  title?: string;
  message: string;
  onRetry(): void;
}): ReactElement {
  return (
    <View role="alert">
      <EmptyState icon="cloud-alert-outline" color="bad" title={title} message={message}>
        <Button small look="quiet" icon="refresh" title="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
