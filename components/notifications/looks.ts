import type { IconName } from '@/components/ui/Icon';
import type { NotificationType } from '@/domain/notifications/kinds';
import type { ColorName } from '@/lib/theme/tokens';

export const NOTIFICATION_LOOKS: Record<NotificationType, { icon: IconName; color: ColorName }> = {
  like: { icon: 'heart', color: 'heart' },
  repost: { icon: 'repeat-variant', color: 'good' },
  reply: { icon: 'reply', color: 'link' },
  comment: { icon: 'comment', color: 'link' },
  mention: { icon: 'at', color: 'violet' },
  follow: { icon: 'account-plus', color: 'orange' },
  message: { icon: 'chat', color: 'mint' },
  breaking: { icon: 'lightning-bolt', color: 'bad' },
  hidden: { icon: 'eye-off-outline', color: 'alert' },
  restored: { icon: 'shield-check-outline', color: 'good' },
};
