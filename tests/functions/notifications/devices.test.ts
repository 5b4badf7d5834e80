import { MAX_DEVICES, pushTokensOf } from '@/functions/src/notifications/devices';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const phone = { token: 'fcm:a/b__c' };
const tokensOf = (uid: string) => pushTokensOf(world.db, uid);

beforeEach(async () => {
  await Promise.all(['ada', 'ben'].map((id) => world.addMember({ id })));
  await world.call('ada', 'registerDevice', phone);
});

it('gives a token to whoever signed in on the device last', async () => {
  await world.call('ben', 'registerDevice', phone);
  expect([await tokensOf('ada'), await tokensOf('ben')]).toEqual([[], [phone.token]]);
});

it('ends the last person’s pushes when a newcomer signs in', async () => {
  await world.call('newcomer', 'registerDevice', phone);
  expect([await tokensOf('ada'), await tokensOf('newcomer')]).toEqual([[], []]);
});

it('lets only its owner forget a token', async () => {
  await world.call('ben', 'forgetDevice', phone);
  expect(await tokensOf('ada')).toEqual([phone.token]);
  await world.call('ada', 'forgetDevice', phone);
  expect(await tokensOf('ada')).toEqual([]);
});

it('keeps the devices that were seen last', async () => {
  for (let index = 0; index < MAX_DEVICES; index++) await world.call('ada', 'registerDevice', { token: `t${index}` });
  expect(await tokensOf('ada')).toHaveLength(MAX_DEVICES);
  expect(await tokensOf('ada')).not.toContain(phone.token);
});
