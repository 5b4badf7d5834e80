import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { LEGAL_LINKS } from '@/components/legal/legalLinks';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useProviderSignIn } from '@/lib/account/useProviderSignIn';

import { WireArtwork } from './WireArtwork';

export function SignInScreen(): ReactElement {
  const { signIn, busy, problem } = useProviderSignIn();
  return (
    <Page title="Sign in" column="full">
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="min-h-44 grow">
          <WireArtwork />
        </View>
        <View className="w-full max-w-form gap-4 self-center px-6 pb-3">
          <Txt variant="wordmark" role="heading" aria-level={1} maxFontSizeMultiplier={1.2}>
            Wrenwire
          </Txt>
          <View className="h-0.5 w-14 rounded-full bg-accent" />
          <Txt variant="control" weight="plain" color="soft" className="mb-3">
            Breaking and local news, from the outlets that carry it and the people who are there.
          </Txt>
          {problem !== null && <Notice tone="error" message={problem} />}
          <Button title={problem ? 'Try again' : 'Sign in'} feel="medium" busy={busy} onPress={signIn} />
          <View>
            <Txt variant="meta" color="faint" className="text-center">
              {'New here? Signing in creates your account.\nBy signing in, you accept these:'}
            </Txt>
            <View className="flex-row flex-wrap justify-center">
              {LEGAL_LINKS.map(({ short, title, href }) => (
                <Tap key={href} href={href} label={title} className="min-h-11 justify-center px-3">
                  <Txt variant="small" weight="strong" color="soft">
                    {short}
                  </Txt>
                </Tap>
              ))}
            </View>
          </View>
        </View>
      </ScrollView>
    </Page>
  );
}
