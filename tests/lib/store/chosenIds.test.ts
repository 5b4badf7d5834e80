import { conversationReceived, selectChat } from '@/lib/chat/chatsSlice';
import { restoreBundle, selectChirp, selectCluster, selectReel, selectUser } from '@/lib/store/entities';
import { aGroup } from '@/tests/support/chatSamples';
import { aChirp } from '@/tests/support/samples';
import { createTestApp } from '@/tests/support/testApp';

// Other people's devices and links choose ids, and every object already has a property of these names.
describe.each(['constructor', 'toString', 'hasOwnProperty'])('the id "%s"', (id) => {
  test('names nothing until something is stored under it', () => {
    const store = createTestApp();
    for (const select of [selectUser, selectChirp, selectCluster, selectReel, selectChat]) {
      expect(select(store.getState(), id)).toBeUndefined();
    }

    store.dispatch(restoreBundle({ chirps: [aChirp(id)] }));
    expect(selectChirp(store.getState(), id)).toMatchObject({ id });
  });

  test('can be that of a group to which the viewer is added', () => {
    const store = createTestApp();
    const conversation = aGroup({ id });
    store.dispatch(conversationReceived({ conversation, uid: 'viewer' }));
    store.dispatch(conversationReceived({ conversation: aGroup({ id: 'next' }), uid: 'viewer' }));
    expect(selectChat(store.getState(), id)?.conversation).toEqual(conversation);
    expect(selectChat(store.getState(), 'next')).toBeDefined();
  });
});
