import type { ReactElement } from 'react';

import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import type { SheetAction } from '@/components/ui/sheets';
import { Tap } from '@/components/ui/Tap';
import type { Chirp } from '@/domain/chirps/chirp';
import { useAppDispatch } from '@/lib/store/hooks';

import { openChirpMenu } from './chirpMenus';

interface ChirpMenuButtonProps {
  chirp: Chirp;
  extras?: readonly SheetAction[];
  className?: string;
}

export function ChirpMenuButton({ chirp, extras, className }: ChirpMenuButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Tap
      label="More options"
      className={classes('h-11 w-11 items-center justify-center rounded-full web:hover:bg-white/5', className)}
      onPress={() => dispatch(openChirpMenu(chirp, extras))}
    >
      <Icon name="dots-horizontal" size={20} color="faint" />
    </Tap>
  );
}
