import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { routes } from '@/domain/routes';

export function NewChirpButton(): ReactElement {
  return (
    <Tap
      href={routes.compose()}
      label="New Chirp"
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-accent"
    >
      <Icon name="feather" color="page" size={26} />
    </Tap>
  );
}
