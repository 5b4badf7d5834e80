import type { User } from '@/domain/people/user';
import { selectUser } from '@/lib/store/entities';
import { useAppSelector } from '@/lib/store/hooks';

export function useUser(id: string): User | undefined {
  return useAppSelector((state) => selectUser(state, id));
}
