import { routes } from '@/domain/routes';

export function opensOnFeed(): boolean {
  return location.pathname === routes.feed;
}
