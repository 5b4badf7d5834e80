import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** On wide screens the list stays beside the conversation. On phones only one of the two is given. */
export function ChatPanes({ list, children }: { list: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 flex-row">
      {list ? <View className={children ? 'w-2/5 max-w-[360px] border-r border-line' : 'flex-1'}>{list}</View> : null}
      {children ? <View className="flex-1 justify-center">{children}</View> : null}
    </View>
  );
}
