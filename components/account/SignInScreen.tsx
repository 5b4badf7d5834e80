import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { WrenMark } from '@/components/ui/WrenMark';
import { useProviderSignIn } from '@/lib/account/useProviderSignIn';

export function SignInScreen(): ReactElement {
  const { signIn, busy, problem } = useProviderSignIn();
  return (
    <Page title="Sign in" column="form">
      <View className="flex-1 justify-end gap-4 p-6">
        <WrenMark size={144} />
        <Txt variant="wordmark" role="heading" aria-level={1}>
          Wrenwire
        </Txt>
        {problem && <Notice tone="error" message={problem} />}
        <Button title={problem ? 'Try again' : 'Sign in'} feel="medium" busy={busy} onPress={signIn} />
      </View>
    </Page>
  );
}
