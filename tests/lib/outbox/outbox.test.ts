import { createLocalStore } from '@/db/localStore';
import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import { Refusal } from '@/domain/refusal';
import { MINUTE_MS, systemClock } from '@/domain/time';
import { Outbox } from '@/lib/outbox/outbox';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function device(deliver = async (_id: string): Promise<void> => undefined, database = memoryDatabase()) {
  const seen = { attempts: [] as string[], states: {} as Record<string, string>, gaveUp: [] as string[], unsaved: 0 };
  const outbox = new Outbox({
    local: createLocalStore(database, jest.fn()),
    clock: systemClock,
    deliver({ id }) {
      seen.attempts.push(id);
      return deliver(id);
    },
    onChange: (entries) => (seen.states = Object.fromEntries(entries.map(({ id, state }) => [id, state]))),
    onGaveUp: ({ id }) => seen.gaveUp.push(id),
    onUnsaved: () => (seen.unsaved += 1),
  });
  await outbox.start();
  const add = (id: string, lane = 'chat') => outbox.add({ id, lane, kind: 'mark', payload: {} });
  return { outbox, add, seen, database };
}

beforeAll(() => memoryDatabase().open());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('what was queued offline goes by itself, in order, however long it waited', async () => {
  const { outbox, add, seen } = await device();
  outbox.setOnline(false);
  await Promise.all(['one', 'two', 'three'].map((id) => add(id)));
  await pass(30 * MINUTE_MS);
  expect(seen).toMatchObject({ attempts: [], states: { one: 'sending', two: 'sending', three: 'sending' } });

  outbox.setOnline(true);
  await pass();
  expect(seen.attempts).toEqual(['one', 'two', 'three']);
  expect(seen.states).toEqual({});
});

test('a restart sends what was left before anything new, and nothing a second time', async () => {
  const first = await device();
  await first.add('delivered');
  await pass();
  first.outbox.setOnline(false);
  await first.add('left');

  const second = await device(undefined, first.database);
  await second.add('new');
  await pass();
  expect(second.seen.attempts).toEqual(['left', 'new']);
});

test('after three failures the lane fails, others go on, and a retry keeps the order', async () => {
  let down = true;
  const { outbox, add, seen } = await device(async (id) => {
    if (down && id === 'one') throw new Error('unavailable');
  });
  await Promise.all([add('one'), add('two'), add('elsewhere', 'other')]);
  await pass(MINUTE_MS);
  expect(seen.attempts).toEqual(['one', 'elsewhere', 'one', 'one']);
  expect(seen.states).toEqual({ one: 'failed', two: 'failed' });

  down = false;
  outbox.retry('two');
  await pass();
  expect(seen.attempts.slice(4)).toEqual(['one', 'two']);
});

test('an attempt during which the connection fell is not a failure', async () => {
  let cuts = 5;
  const { outbox, add, seen } = await device(async () => {
    if (cuts-- === 0) return;
    outbox.setOnline(false);
    setTimeout(() => outbox.setOnline(true), 1000);
    throw new Error('cut');
  });
  await add('one');
  await pass(MINUTE_MS);
  expect(seen.attempts).toHaveLength(6);
  expect(seen.gaveUp).toEqual([]);
});

test('a refused entry is kept and not repeated, and does not hold up its lane', async () => {
  const { outbox, add, seen } = await device(async (id) => {
    if (id === 'one') throw new Refusal('resource-exhausted', 'Later.');
  });
  await Promise.all([add('one'), add('two')]);
  await pass();
  outbox.retry('one');
  await pass(MINUTE_MS);
  expect(seen).toEqual({ attempts: ['one', 'two'], states: { one: 'refused' }, gaveUp: ['one'], unsaved: 0 });
});

test('once stopped, nothing more is sent, even when an attempt ends later', async () => {
  const { outbox, add, seen } = await device(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  await Promise.all([add('one'), add('two')]);
  await pass();
  outbox.stop();
  await pass(MINUTE_MS);
  expect(seen.attempts).toEqual(['one']);
});

test('with a full disk it still sends, and warns only of what has to wait', async () => {
  const { outbox, add, seen, database } = await device();
  database.fault = 'database or disk is full';
  await add('online');
  await pass();
  expect(seen).toMatchObject({ attempts: ['online'], unsaved: 0 });

  outbox.setOnline(false);
  expect(await add('offline')).toBe(false);
  expect(seen.unsaved).toBe(1);
});

test('it knows when closing would lose an entry', async () => {
  const { outbox, add, database } = await device();
  outbox.setOnline(false);
  const writing = add('kept');
  expect(outbox.hasUnkept()).toBe(true);
  await writing;
  expect(outbox.hasUnkept()).toBe(false);

  database.fault = 'database or disk is full';
  await add('in memory');
  expect(outbox.hasUnkept()).toBe(true);
  outbox.setOnline(true);
  await pass();
  expect(outbox.hasUnkept()).toBe(false);
});
