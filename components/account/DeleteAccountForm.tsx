import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { Txt } from '@/components/ui/Txt';
import { normalizeHandle } from '@/domain/account/handle';
import { deleteAccount } from '@/lib/account/leave';
import { selectViewer } from '@/lib/account/sessionSlice';
import { useAppSelector } from '@/lib/store/hooks';
import { useAttempt } from '@/lib/store/useAttempt';

const CONSEQUENCES: readonly [IconName, string][] = [
  ['logout', 'You are signed out on every device at once.'],
  ['account-remove-outline', 'Your profile, follows, likes, settings, photos and videos are erased.'],
  ['comment-remove-outline', 'Within 24 hours your Chirps lose their text, and show as from a deleted user.'],
  ['chat-outline', 'Text messages that you sent stay with the people who received them, without your name.'],
];

export function DeleteAccountForm(): ReactElement {
  const handle = useAppSelector((state) => selectViewer(state)?.handle);
  const [typed, setTyped] = useState('');
  const [run, busy] = useAttempt();
  return (
    <View className="gap-5 px-5 pb-4 pt-2">
      <Txt variant="heading">This can’t be undone.</Txt>
      <Card className="gap-4 p-4">
        {CONSEQUENCES.map(([icon, text]) => (
          <View key={icon} className="flex-row gap-3">
            <Icon name={icon} color="bad" size={20} />
            <Txt variant="row" color="soft" className="flex-1">
              {text}
            </Txt>
          </View>
        ))}
      </Card>
      <TextField
        label="Type your handle to confirm"
        hint={`Your handle is @${handle}.`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        look="danger"
        title="Delete my account"
        disabled={normalizeHandle(typed) !== handle}
        busy={busy}
        onPress={() => void run(deleteAccount(), 'Your account has been deleted.')}
      />
    </View>
  );
}
