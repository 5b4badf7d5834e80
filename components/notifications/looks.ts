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
  coverage: { icon: 'timeline-clock-outline', color: 'mint' },
  correction: { icon: 'pencil', color: 'violet' },
  resolved: { icon: 'check-bold', color: 'good' },
  hidden: { icon: 'eye-off-outline', color: 'alert' },
  restored: { icon: 'shield-check-outline', color: 'good' },
};
