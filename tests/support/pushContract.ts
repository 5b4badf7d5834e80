import type { PushPayload } from '@/domain/notifications/push';
import type { PushSender } from '@/functions/src/core/services';
import { notify } from '@/functions/src/notifications/notify';
import type { World } from '@/dev/harness/world';
import type { PushService } from '@/lib/services/pushService';

import { freshWorld } from './world';

export interface PushAdapter {
  sender(world: World): PushSender;
  /** The app's half, on a device where `uid` is signed in. `listening` resolves once `onMessage` would hear a push. */
  device(world: World, uid: string): { service: PushService; listening(): Promise<unknown>; close(): Promise<unknown> };
}

/** What Wrenwire expects of any pair of push adapters. Call it at the top of a test file in the server project. */
export function describePushContract(adapter: PushAdapter) {
  const world = freshWorld();

  describe('the push contract', () => {
    const cleanups: (() => unknown)[] = [];
    beforeEach(() => Promise.all(['ada', 'ben'].map((id) => world.addMember({ id }))));
    afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

    async function openApp(uid: string) {
      const device = adapter.device(world, uid);
      const token = await device.service.register();
      expect(await device.service.register()).toBe(token);
      await world.call(uid, 'registerDevice', { token: token! });

      const heard: PushPayload[] = [];
      let wake = () => {};
      const stop = device.service.onMessage((payload) => {
        heard.push(payload);
        wake();
      });
      cleanups.push(stop, device.close);
      await device.listening();
      async function hears(count: number) {
        while (heard.length < count) await new Promise<void>((resolve) => (wake = resolve));
        return heard;
      }
      return { heard, hears, stop };
    }

    /** As the server does it: the entry first, then the push. */
    async function push(userId: string, id: string): Promise<PushPayload> {
      const headline = 'Inundación: 洪水 & "more" 🌊';
      await notify(world.ctx, {
        id,
        userId,
        type: 'breaking',
        targetType: 'cluster',
        targetId: id,
        path: `/news/${id}`,
        headline,
      });
      const { userId: recipientId, ...payload } = world.pushes.at(-1)!;
      await adapter.sender(world).send(recipientId, payload);
      return payload;
    }

    it('brings a payload, unchanged and once, to its person alone', async () => {
      const [ada, ben] = await Promise.all([openApp('ada'), openApp('ben')]);
      const [first, second, third] = [await push('ada', 'a'), await push('ben', 'b'), await push('ada', 'c')];
      expect(await ben.hears(1)).toEqual([second]);
      expect(new Set(await ada.hears(2))).toEqual(new Set([first, third]));
    });

    it('calls no handler that was stopped, and still reaches the person’s other devices', async () => {
      const [phone, tablet] = await Promise.all([openApp('ada'), openApp('ada')]);
      phone.stop();
      await push('ada', 'a');
      await tablet.hears(1);
      expect(phone.heard).toEqual([]);
    });

    it('succeeds for someone with no device, and adds no second entry', async () => {
      await push('ada', 'a');
      expect((await world.db.collection('notifications').get()).size).toBe(1);
    });
  });
}
