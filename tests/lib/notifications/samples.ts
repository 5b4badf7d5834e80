import type { Notification } from '@/domain/notifications/notification';
import { readDeviceToken } from '@/lib/device/notifications';

export const anEntry = (id: string, fields: Partial<Notification> = {}): Notification => ({
  id,
  userId: 'viewer',
  type: 'like',
  actorId: 'ada',
  targetType: 'chirp',
  targetId: 'c1',
  path: '/chirp/c1',
  reason: null,
  read: false,
  createdAt: Date.now(),
  ...fields,
});

export const aPushService = () => ({ register: readDeviceToken, onMessage: jest.fn((_handler) => () => undefined) });
