import { memo, type ReactElement } from 'react';

import { Box } from '@/components/ui/elements';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt, type TxtProps } from '@/components/ui/Txt';
import { type Badge, BADGE_LABELS, nameOf } from '@/domain/people/user';
import { useUser } from '@/lib/people/useUser';
import { type ColorName, typeScale } from '@/lib/theme/tokens';

/** Each has a shape of its own, so that colour is never the only difference. */
export const BADGE_LOOK: Record<Badge, { icon: IconName; color: ColorName }> = {
  journalist: { icon: 'check-decagram', color: 'link' },
  organization: { icon: 'check-circle', color: 'mint' },
  business: { icon: 'briefcase-check', color: 'alert' },
  official: { icon: 'shield-check', color: 'violet' },
};

interface UserNameProps {
  userId: string;
  variant?: Exclude<TxtProps['variant'], 'label'>;
  numberOfLines?: number;
}

/** A person's name, which gives way to its badge when there is no room for both. */
export const UserName = memo(function UserName({
  userId,
  variant = 'body',
  numberOfLines = 1,
}: UserNameProps): ReactElement {
  const user = useUser(userId);
  const [size] = typeScale[variant];
  const weight = size < typeScale.heading[0] ? 'strong' : 'heavy';
  const name = (
    <Txt
      variant={variant}
      weight={weight}
      color={user?.deleted ? 'soft' : 'ink'}
      numberOfLines={numberOfLines}
      className="min-w-0 shrink text-left"
    >
      {user ? nameOf(user) : '…'}
    </Txt>
  );
  if (!user?.badge || user.deleted) return name;

  const { icon, color } = BADGE_LOOK[user.badge];
  return (
    <Box className="shrink flex-row items-center gap-1">
      {name}
      <Box accessible role="img" aria-label={BADGE_LABELS[user.badge]}>
        <Icon name={icon} color={color} size={size} />
      </Box>
    </Box>
  );
});
