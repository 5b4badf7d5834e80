import type { ReactElement } from 'react';
import { View } from 'react-native';

import { chooseMedia } from '@/components/media/chooseMedia';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { Photo } from '@/lib/account/profile';
import { useMediaUrl } from '@/lib/media/useMediaUrl';

export function PhotoField({
  name,
  photo,
  onChange,
}: {
  name: string;
  photo: Photo;
  onChange(photo: Photo): void;
}): ReactElement {
  const storedUrl = useMediaUrl(photo && 'key' in photo ? photo.key : null);

  async function choose(): Promise<void> {
    const file = await chooseMedia({ title: 'Profile photo', purpose: 'avatar' });
    if (file) onChange({ file });
  }

  return (
    <View className="flex-row items-center gap-4">
      {photo || name.trim() ? (
        <Avatar name={name} uri={photo && 'file' in photo ? photo.file.uri : storedUrl} size={72} />
      ) : (
        <View className="h-[72px] w-[72px] items-center justify-center rounded-full border border-line bg-card">
          <Icon name="account-outline" color="faint" size={34} />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap">
        <Button
          small
          look="quiet"
          icon="camera-outline"
          title={photo ? 'Change photo' : 'Add a photo'}
          onPress={() => void choose()}
        />
        {photo && <Button small look="text" title="Remove" label="Remove photo" onPress={() => onChange(null)} />}
      </View>
    </View>
  );
}
