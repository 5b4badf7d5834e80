import { askToConfirm } from '@/components/ui/sheets';

export function askToDiscard(what: 'draft' | 'Chirp'): Promise<boolean> {
  return askToConfirm({
    title: `Discard this ${what}?`,
    message: 'What you wrote will be gone.',
    confirm: 'Discard',
    cancel: 'Keep it',
    destructive: true,
  });
}
