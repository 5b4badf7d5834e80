import type { IconName } from '@/components/ui/Icon';
import { routes } from '@/domain/routes';
import type { Badges } from '@/lib/store/badgesSlice';
import { useAppSelector } from '@/lib/store/hooks';

export interface Destination {
  title: string;
  href: string;
  icon: IconName;
  activeIcon: IconName;
  badge?: keyof Badges;
  /** The start of other paths that belong to it. */
  section?: string;
}

/** By the name of each tab's route file. */
export const TABS = {
  index: { title: 'Feed', href: routes.feed, icon: 'newspaper-variant-outline', activeIcon: 'newspaper-variant' },
  reels: { title: 'Reels', href: routes.reels, icon: 'play-box-multiple-outline', activeIcon: 'play-box-multiple' },
  chats: {
    title: 'Chats',
    href: routes.chats,
    icon: 'chat-outline',
    activeIcon: 'chat',
    badge: 'chats',
    section: '/chat/',
  },
  notifications: {
    title: 'Notifications',
    href: routes.notifications,
    icon: 'bell-outline',
    activeIcon: 'bell',
    badge: 'notifications',
  },
  profile: { title: 'Profile', href: routes.ownProfile, icon: 'account-circle-outline', activeIcon: 'account-circle' },
} satisfies Record<string, Destination>;

export const SIDE_DESTINATIONS: readonly Destination[] = [
  TABS.index,
  { title: 'Search', href: routes.search(), icon: 'magnify', activeIcon: 'magnify' },
  { title: 'Local', href: routes.local, icon: 'map-marker-radius-outline', activeIcon: 'map-marker-radius' },
  TABS.reels,
  TABS.chats,
  TABS.notifications,
  TABS.profile,
  { title: 'Settings', href: routes.settings, icon: 'cog-outline', activeIcon: 'cog', section: '/settings/' },
];

export function useUnread({ title, badge }: Destination): { count: number; label: string } {
  const count = useAppSelector((state) => (badge ? state.badges[badge] : 0));
  return { count, label: count > 0 ? `${title}, ${count} unread` : title };
}
