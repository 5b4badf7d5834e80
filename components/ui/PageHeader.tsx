import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/lib/device/navigation';

import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's header: a large title and no way back. */
  tab?: boolean;
  /** Where Back leads when the screen was opened from a link. */
  backTo?: string;
  /** Actions at the far end. */
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, tab, backTo, children }: PageHeaderProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-3 py-2">
      {!tab && <IconButton icon="chevron-left" label="Back" look="framed" size={26} onPress={() => goBack(backTo)} />}
      <View className="flex-1 pl-1">
        <Txt
          variant={tab ? 'display' : 'title'}
          role="heading"
          aria-level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="text-left"
        >
          {title}
        </Txt>
        {subtitle ? (
          <Txt variant="small" color="soft" numberOfLines={1}>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      <View className="flex-row items-center">{children}</View>
    </View>
  );
}
