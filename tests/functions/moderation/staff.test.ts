import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { moderation } from '@/functions/src/moderation';
import { changeStaffRole } from '@/functions/src/moderation/role';
import { localTool } from '@/scripts/support/command';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();

beforeEach(async () => {
  await Promise.all(['ada', 'mod'].map((id) => world.addMember({ id })));
  await changeStaffRole(world.ctx, 'grant', '@Mod');
});

async function expectShutOut(uid: string) {
  const names = Object.keys(moderation.calls!);
  expect(names).toContain('decideCase');
  for (const name of names) {
    await expect(world.call(uid, name as never, {} as never)).rejects.toMatchObject({ code: 'permission-denied' });
  }
}

const suspend = (userId: string, suspended = true) =>
  world.call('mod', 'setSuspended', { userId, suspended, note: 'Why' });
const actionsLogged = async () =>
  (await world.call('mod', 'listAuditLog', { cursor: null })).items.map(({ action }) => action);

it('refuses every console call to anyone who is not staff', async () => {
  await expectShutOut('ada');
  await expectShutOut('newcomer');
});

it('shuts a moderator out as soon as the operator’s command has revoked the role', async () => {
  expect(await world.call('mod', 'getStaffProfile', {})).toMatchObject({ handle: 'mod' });
  const { stdout } = await promisify(execFile)(
    localTool('tsx'),
    ['scripts/staff.ts', 'revoke', 'mod', '--project', world.projectId],
    { env: process.env },
  );
  expect(stdout).toContain('mod is no longer a moderator');
  await expectShutOut('mod');
});

it('names a handle that nobody has', async () => {
  await expect(changeStaffRole(world.ctx, 'grant', 'nobody')).rejects.toThrow('Nobody has the handle @nobody.');
  for (const handle of ['a/b', '', '__x__']) {
    await expect(changeStaffRole(world.ctx, 'grant', handle)).rejects.toThrow('That is not a handle.');
  }
});

it('suspends and lifts, logging each once', async () => {
  const useTheApp = () => world.call('ada', 'getNotifiedItems', { users: [], chirps: [], clusters: [] });
  await suspend('ada');
  await suspend('ada');
  await expect(useTheApp()).rejects.toThrow('suspended');
  await suspend('ada', false);
  await useTheApp();
  expect(await actionsLogged()).toEqual(['lift', 'suspend', 'grant']);
});

it('neither suspends staff nor brings a deleted account back', async () => {
  await expect(suspend('mod')).rejects.toThrow('revokes their role');
  await world.call('ada', 'deleteAccount', {});
  await expect(suspend('ada', false)).rejects.toThrow('has been deleted');
});

it('gives and takes a badge', async () => {
  for (const badge of ['journalist', null] as const) {
    await world.call('mod', 'setBadge', { userId: 'ada', badge });
    expect(await world.read('users/ada')).toMatchObject({ badge });
  }
  expect(await actionsLogged()).toEqual(['badge', 'badge', 'grant']);
});
