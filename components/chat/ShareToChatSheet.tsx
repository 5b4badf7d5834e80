import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { PagedList } from '@/components/shell/PagedList';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { directChatId } from '@/domain/chat/conversation';
import type { MessageBody } from '@/domain/chat/message';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectChatsNamed, shareToChats } from '@/lib/chat/share';
import { usePeopleChoices } from '@/lib/chat/usePeopleChoices';
import { useAppSelector } from '@/lib/store/hooks';
import { useAttempt } from '@/lib/store/useAttempt';

import { ChatChoice, NobodyToChoose, PersonChoice, toggled, UNANCHORED } from './Choice';

/** The viewer's chats, then people with whom they have none yet. */
export function ShareToChatSheet({ body, onSent }: { body: MessageBody; onSent(): void }): ReactElement {
  const uid = useAppSelector(selectViewerId);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const [run, busy] = useAttempt();
  const chatIds = useAppSelector((state) => selectChatsNamed(state, query), shallowEqual);
  const people = usePeopleChoices(query);
  const newChats = people.items
    .map((userId) => ({ chatId: directChatId(uid, userId), userId }))
    .filter(({ chatId }) => !chatIds.includes(chatId));

  async function send(): Promise<void> {
    if (await run(shareToChats(chosen, body))) onSent();
  }

  return (
    <View className="flex-1">
      <SearchField
        label="Search chats and people"
        placeholder="Search chats and people"
        value={query}
        onChangeText={setQuery}
        className="px-4 pb-2"
      />
      <PagedList<{ chatId: string; userId?: string }>
        pages={people}
        items={[...chatIds.map((chatId) => ({ chatId })), ...newChats]}
        maintainVisibleContentPosition={UNANCHORED}
        keyExtractor={({ chatId }) => chatId}
        renderItem={({ item: { chatId, userId } }) => {
          const choice = { checked: chosen.includes(chatId), onPress: () => setChosen(toggled(chosen, chatId)) };
          return userId ? <PersonChoice userId={userId} {...choice} /> : <ChatChoice chatId={chatId} {...choice} />;
        }}
        empty={<NobodyToChoose query={query} />}
      />
      <View className="border-t border-line px-4 py-3">
        <Button
          title={chosen.length > 1 ? `Send to ${chosen.length} chats` : 'Send'}
          disabled={chosen.length === 0}
          busy={busy}
          onPress={() => void send()}
        />
      </View>
    </View>
  );
}
