import type { IconName } from '@/components/ui/Icon';
import { routes } from '@/domain/routes';

export const LEGAL_LINKS: readonly { title: string; short: string; icon: IconName; href: string }[] = [
  { title: 'Terms of use', short: 'Terms', icon: 'file-document-outline', href: routes.terms },
  { title: 'Privacy notice', short: 'Privacy', icon: 'shield-lock-outline', href: routes.privacy },
  { title: 'Community guidelines', short: 'Guidelines', icon: 'account-heart-outline', href: routes.guidelines },
];

/** Paragraphs, by their heading. */
export type LegalText = Record<string, readonly string[]>;
