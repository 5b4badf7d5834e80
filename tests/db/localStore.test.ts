import { createLocalStore } from '@/db/localStore';
import { memoryDatabase } from '@/dev/harness/memoryDatabase';

const row = (id: string, fields = {}) => ({
  id,
  lane: 'a',
  kind: 'chirp',
  payload: { text: `'); DROP TABLE outbox; --` },
  state: 'sending',
  failures: 0,
  refusal: null,
  queuedAt: 1,
  ...fields,
});

test('values, lists and the outbox survive a restart, in order', async () => {
  const file = memoryDatabase();
  const before = createLocalStore(file, jest.fn());
  void before.writeValue('draft', { text: '洪水' });
  void before.writeList('feed', ['stale']);
  void before.writeList('feed', [{ id: 'b' }, { id: 'a' }]);
  void before.writeOutbox(row('z'));
  void before.writeOutbox(row('y'));
  await before.writeOutbox(row('z', { failures: 2 }));

  const after = createLocalStore(file, jest.fn());
  expect(await after.readValue('draft')).toEqual({ text: '洪水' });
  expect(await after.readList('feed')).toEqual([{ id: 'b' }, { id: 'a' }]);
  expect(await after.readOutbox()).toEqual([row('z', { failures: 2 }), row('y')]);
});

test('the same person keeps their data, and another finds none of it', async () => {
  const local = createLocalStore(memoryDatabase(), jest.fn());
  const contents = () => Promise.all([local.readValue('draft'), local.readList('feed'), local.readOutbox()]);
  await local.claim('ada');
  await Promise.all([local.writeValue('draft', 'mine'), local.writeList('feed', [1]), local.writeOutbox(row('a'))]);
  await local.claim('ada');
  expect(await contents()).toEqual(['mine', [1], [row('a')]]);
  await local.claim('bea');
  expect(await contents()).toEqual([null, [], []]);
});

test('a full disk fails the write and loses nothing already there', async () => {
  const file = memoryDatabase();
  const local = createLocalStore(file, jest.fn());
  await local.writeValue('draft', 'kept');
  file.fault = 'database or disk is full';
  // The error quotes these words, which must not be taken for a report of corruption.
  expect(await local.writeValue('draft', 'malformed, not a database')).toBe(false);
  file.fault = null;
  expect(await local.readValue('draft')).toBe('kept');
});

test.each(['at start', 'later'])('a file found corrupt %s is replaced, and the person is told', async (when) => {
  const file = memoryDatabase();
  const onReset = jest.fn();
  if (when === 'at start') file.fault = 'file is not a database';
  const local = createLocalStore(file, onReset);
  await local.claim('ada');
  if (when === 'later') file.fault = 'database disk image is malformed';

  expect(await local.writeValue('draft', 'new')).toBe(true);
  await local.claim('ada');
  expect(await local.readValue('draft')).toBe('new');
  expect(onReset).toHaveBeenCalledTimes(1);
});

test('a database that another tab holds is left alone', async () => {
  const destroy = jest.fn();
  const local = createLocalStore(
    { open: () => Promise.reject(new Error('NoModificationAllowedError')), destroy },
    jest.fn(),
  );
  expect(await local.readList('feed')).toEqual([]);
  expect(await local.writeValue('draft', 'text')).toBe(false);
  expect(destroy).not.toHaveBeenCalled();
});

test('a claim that fails shows the newcomer nothing of the last person’s', async () => {
  const file = memoryDatabase();
  const local = createLocalStore(file, jest.fn());
  await local.claim('ada');
  await local.writeOutbox(row('a'));
  file.fault = 'database or disk is full';
  expect(await local.claim('bea')).toBe(false);
  file.fault = null;
  expect(await local.readOutbox()).toEqual([]);
});

test('a wipe works on a full disk, and a write that trails it is not kept', async () => {
  const file = memoryDatabase();
  const local = createLocalStore(file, jest.fn());
  await local.writeValue('draft', 'mine');
  file.fault = 'database or disk is full';
  expect(await Promise.all([local.wipe(), local.writeList('feed', [1])])).toEqual([true, false]);

  const next = createLocalStore(file, jest.fn());
  expect(await Promise.all([next.readValue('draft'), next.readList('feed')])).toEqual([null, []]);
});

test('a row whose text is damaged counts as corruption', async () => {
  const file = memoryDatabase();
  await (await file.open()).run(`INSERT INTO saved_values VALUES ('draft', '{"text": ¥¥')`);
  const onReset = jest.fn();
  expect(await createLocalStore(file, onReset).readValue('draft')).toBeNull();
  expect(onReset).toHaveBeenCalledTimes(1);
});
