import { Refusal } from '@/domain/refusal';
import { SECOND_MS } from '@/domain/time';
import { keepTakingBack, TAKE_BACK_RETRY_MS, takeBack } from '@/lib/outbox/takeBack';
import { createTestApp } from '@/tests/support/testApp';

afterEach(() => jest.useRealTimers());

async function discardWith(deleteMessage) {
  const store = createTestApp({ calls: { deleteMessage } });
  await store.runtime.local.readOutbox();
  jest.useFakeTimers();
  store.dispatch(keepTakingBack());
  store.dispatch(takeBack('m1', { message: { conversationId: 'crew', messageId: 'm1' } }));
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  return store;
}

test('a discard that could not be told to the server is tried again by itself', async () => {
  const deleteMessage = jest.fn().mockRejectedValue(new Error('Network Error'));
  const store = await discardWith(deleteMessage);
  expect(store.getState().outbox).toMatchObject([{ state: 'failed' }]);

  deleteMessage.mockResolvedValue(null);
  await jest.advanceTimersByTimeAsync(TAKE_BACK_RETRY_MS);
  expect(store.getState().outbox).toEqual([]);
});

test('one that is refused, as after leaving the chat, is dropped', async () => {
  const deleteMessage = jest.fn().mockRejectedValue(new Refusal('permission-denied', 'You’re not in this chat.'));
  const store = await discardWith(deleteMessage);
  expect(deleteMessage).toHaveBeenCalledTimes(1);
  expect(store.getState().outbox).toEqual([]);
});
