import { addMute } from '@/dev/harness/mutes';
import { addDirectChat, addGroup, addMessage, readChat } from '@/dev/harness/chat';
import { addChirp, addLike, addRepost, submitChirp } from '@/dev/harness/chirps';
import { addEvent, addEventFollow, addVote } from '@/dev/harness/events';
import { addBlock, addFollow } from '@/dev/harness/members';
import { addReport } from '@/dev/harness/moderation';
import { addBreakingCluster } from '@/dev/harness/notifications';
import { addComment, addReel, addSave } from '@/dev/harness/reels';
import type { World } from '@/dev/harness/world';
import { changeStaffRole } from '@/functions/src/moderation/role';

export const LEAVER = 'leaver';
/** In everything that the person wrote or is called, but for the text messages that stay with their recipients. */
export const PERSONAL = 'quokka';

const BRISTOL = 2654675;

async function account({ addMember, media, db, call }: World) {
  const profile = {
    handle: `${PERSONAL}_old`,
    displayName: PERSONAL,
    bio: PERSONAL,
    photoKey: media.add(LEAVER, 'avatar'),
  };
  await Promise.all([addMember({ id: LEAVER, ...profile }), addMember({ id: 'friend' }), addMember({ id: 'foe' })]);
  await call(LEAVER, 'changeHandle', { handle: PERSONAL });
  await db.doc(`users/${LEAVER}/private/town`).set({ townId: BRISTOL });
}

async function people({ ctx }: World) {
  await Promise.all([addFollow(ctx, LEAVER, 'friend'), addFollow(ctx, 'friend', LEAVER)]);
  await Promise.all([addBlock(ctx, LEAVER, 'foe'), addBlock(ctx, 'foe', LEAVER)]);
  await Promise.all([addMute(ctx, LEAVER, 'word', PERSONAL), addMute(ctx, 'foe', 'person', LEAVER)]);
}

async function chirps({ ctx, call }: World) {
  const own = { authorId: LEAVER, text: `A #${PERSONAL} for @friend` };
  await addChirp(ctx, { id: 'friends', authorId: 'friend', text: 'Good morning' });
  await addChirp(ctx, { ...own, id: 'own', townId: BRISTOL });
  await submitChirp(ctx, { ...own, replyToId: 'friends' });
  await call(LEAVER, 'deleteChirp', { chirpId: await addChirp(ctx, own) });
  for (const [uid, chirpId] of [
    [LEAVER, 'friends'],
    ['friend', 'own'],
  ]) {
    await Promise.all([addLike(ctx, uid, 'chirp', chirpId), addRepost(ctx, uid, chirpId)]);
  }
}

async function chat({ ctx, db, media, call }: World) {
  for (const conversationId of [
    await addDirectChat(ctx, LEAVER, 'friend'),
    await addGroup(ctx, 'Street', [LEAVER, 'friend', 'foe']),
  ]) {
    await addMessage(ctx, conversationId, 'friend', 'Hello');
    await addMessage(ctx, conversationId, LEAVER, { kind: 'image', aspect: 1, mediaKey: media.add(LEAVER, 'chat') });
    await call(LEAVER, 'deleteMessage', {
      conversationId,
      messageId: await addMessage(ctx, conversationId, LEAVER, PERSONAL),
    });
    await addMessage(ctx, conversationId, LEAVER, 'Goodbye');
    await readChat(ctx, conversationId, LEAVER);
    await db.doc(`conversations/${conversationId}/typing/${LEAVER}`).set({ at: new Date() });
    await db.doc(`chatMutes/${LEAVER}_${conversationId}`).set({ userId: LEAVER, conversationId });
  }
}

async function stories({ db, media, call }: World) {
  for (const [authorId, viewerId] of [
    [LEAVER, 'friend'],
    ['friend', LEAVER],
  ]) {
    const { id } = await call(authorId, 'createStory', { mediaKey: media.add(authorId, 'story'), durationSec: null });
    await db.doc(`storyViews/${viewerId}_${id}`).set({ storyId: id, viewerId, viewedAt: new Date() });
  }
}

async function reels({ ctx, call, settle }: World) {
  const wordsOf = (uid: string) => (uid === LEAVER ? `#${PERSONAL}` : 'Waves');
  for (const [authorId, viewerId] of [
    [LEAVER, 'friend'],
    ['friend', LEAVER],
  ]) {
    const id = await addReel(ctx, authorId, { caption: wordsOf(authorId) });
    const commentId = await addComment(ctx, viewerId, id, wordsOf(viewerId));
    await settle();
    await Promise.all([addLike(ctx, viewerId, 'reel', id), addLike(ctx, authorId, 'comment', commentId)]);
    await addSave(ctx, viewerId, id);
    await call(viewerId, 'markReelSeen', { id });
  }
}

async function notifications({ ctx, db, call }: World) {
  await call(LEAVER, 'registerDevice', { token: PERSONAL });
  await db.doc(`notificationSettings/${LEAVER}`).set({ repost: false });
  await addBreakingCluster(ctx, 'storm');
}

async function events({ ctx, call, settle }: World) {
  await addEvent(ctx, 'flood');
  await Promise.all([addEventFollow(ctx, LEAVER, 'flood'), addEventFollow(ctx, 'friend', 'flood')]);
  for (const [authorId, voterId, id] of [
    [LEAVER, 'friend', 'sighting'],
    ['friend', LEAVER, 'friendsSighting'],
  ]) {
    await addChirp(ctx, { id, authorId, text: 'The harbourside is flooded', townId: BRISTOL });
    await addVote(ctx, voterId, id, 'confirm');
  }
  await settle();
  await call(LEAVER, 'correctChirp', { chirpId: 'sighting', text: PERSONAL });
  await call(LEAVER, 'resolveReport', { chirpId: 'sighting' });
}

async function moderation({ ctx, call, settle }: World) {
  await changeStaffRole(ctx, 'grant', PERSONAL);
  await addReport(ctx, LEAVER, { targetType: 'chirp', targetId: 'friends' }, { note: PERSONAL });
  const caseId = await addReport(ctx, 'friend', { targetType: 'user', targetId: LEAVER });
  await settle();
  await call(LEAVER, 'decideCase', { caseId, decision: 'hide', reason: 'spam', note: '' });
}

/** Has one person use every feature. A feature that stores anything about a person adds its step here. */
export async function liveAFullLife(world: World) {
  for (const step of [account, people, chirps, chat, stories, reels, notifications, events, moderation]) {
    await step(world);
    await world.settle();
  }
}
