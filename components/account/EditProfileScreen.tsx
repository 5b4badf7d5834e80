import { type ReactElement, useEffect, useState } from 'react';

import { openTownPicker } from '@/components/local/openTownPicker';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import type { ProfileFields } from '@/domain/account/profile';
import type { Town } from '@/domain/places/place';
import { routes } from '@/domain/routes';
import { loadHomeTown, type Photo, saveHomeTown, saveProfile } from '@/lib/account/profile';
import { selectViewer } from '@/lib/account/sessionSlice';
import { goBack } from '@/lib/device/navigation';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { toast } from '@/lib/store/toastsSlice';
import { useLoad } from '@/lib/store/usePages';

import { ProfileForm } from './ProfileForm';

const LOAD_TOWN = loadHomeTown();

export function EditProfileScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectViewer);
  const storedTown = useLoad(LOAD_TOWN).value;
  // Undefined until it is changed here, so that a town which failed to load is never overwritten.
  const [chosenTown, setChosenTown] = useState<Town | null>();
  const town = chosenTown === undefined ? storedTown : chosenTown;
  const [edited, setEdited] = useState(false);
  const [saved, setSaved] = useState(false);

  useLeaveGuard(!saved && (edited || chosenTown !== undefined), 'Your changes to your profile haven’t been saved.');
  useEffect(() => {
    if (saved) goBack(routes.ownProfile);
  }, [saved]);

  async function save(fields: ProfileFields, photo: Photo): Promise<void> {
    await dispatch(saveProfile(fields, photo));
    if (chosenTown !== undefined) await dispatch(saveHomeTown(chosenTown));
    dispatch(toast('Profile saved'));
    setSaved(true);
  }

  if (!user) return null;
  return (
    <Page title="Edit profile">
      <PageHeader title="Edit profile" backTo={routes.ownProfile} />
      <ProfileForm
        initial={user}
        withBio
        submitTitle="Save"
        onSubmit={save}
        onEditedChange={setEdited}
        below={
          <Card>
            <MenuRow
              icon="map-marker-outline"
              title={town ? `${town.city}, ${town.country}` : 'Add your city'}
              detail="Only you can see it. Local starts there on a new device."
              onPress={() => openTownPicker(setChosenTown)}
            />
            {town && <Button small look="text" title="Remove city" onPress={() => setChosenTown(null)} />}
          </Card>
        }
      />
    </Page>
  );
}
