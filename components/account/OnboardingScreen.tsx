import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { WrenMark } from '@/components/ui/WrenMark';
import { signOut } from '@/lib/account/leave';
import { finishOnboarding, providerName } from '@/lib/account/profile';
import { syncThisDevice } from '@/lib/notifications/device';
import { useAppDispatch } from '@/lib/store/hooks';

import { ProfileForm } from './ProfileForm';

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  // Takes the push token from whoever last signed out here with no connection.
  useEffect(() => void dispatch(syncThisDevice()), [dispatch]);

  return (
    <Page title="Set up your profile" column="form">
      <View className="flex-row items-center justify-between pl-6 pr-2 pt-2">
        <WrenMark size={40} />
        <Button small look="text" title="Sign out" onPress={() => void dispatch(signOut())} />
      </View>
      <ProfileForm
        initial={{ handle: '', displayName: dispatch(providerName()), bio: '', interests: [], photoKey: null }}
        submitTitle="Continue"
        onSubmit={(fields, photo) => dispatch(finishOnboarding(fields, photo))}
        above={
          <View className="gap-1">
            <Txt variant="display" role="heading" aria-level={1}>
              Set up your profile
            </Txt>
            <Txt color="soft">
              Your interests shape your feed and your breaking-news alerts. You can change all of this later.
            </Txt>
          </View>
        }
      />
    </Page>
  );
}
