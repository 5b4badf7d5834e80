import { addDirectChat, addGroup, addMessage, readChat } from '@/dev/harness/chat';
import { addChirp } from '@/dev/harness/chirps';
import { putSampleMedia, SAMPLE_CLIP_SEC } from '@/dev/harness/media';
import type { SeedStep } from '@/dev/seed/seed';
import type { MessageBody } from '@/domain/chat/message';
import { MINUTE_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/src/core/feature';

type Attached = (ctx: ServerContext, senderId: string) => Promise<MessageBody>;
type Line = [minutesAgo: number, senderId: string, said: string | Attached];

interface SampleChat {
  name?: string;
  memberIds: [string, string, ...string[]];
  /** How many minutes ago each member last looked. Those not named have read it all. */
  lastLooked?: Record<string, number>;
  lines: [Line, ...Line[]];
}

const PORTRAIT = 9 / 16;
const A_DAY_AGO = 24 * 60;

const photo =
  (name: string): Attached =>
  async (ctx, senderId) => ({
    kind: 'image',
    aspect: PORTRAIT,
    mediaKey: await putSampleMedia(ctx, senderId, 'chat', `photos/${name}.jpg`),
  });

const robotClip: Attached = async (ctx, senderId) => ({
  kind: 'video',
  aspect: PORTRAIT,
  durationSec: SAMPLE_CLIP_SEC,
  mediaKey: await putSampleMedia(ctx, senderId, 'chat', 'clips/robot.mp4'),
  thumbKey: await putSampleMedia(ctx, senderId, 'chat', 'clips/robot.jpg'),
});

const voiceNote: Attached = async (ctx, senderId) => ({
  kind: 'voice',
  durationSec: 4,
  waveform: '13687524786421358975346875312420',
  mediaKey: await putSampleMedia(ctx, senderId, 'chat', 'voice.m4a'),
});

const sandbagChirp: Attached = async (ctx) => ({
  kind: 'chirpShare',
  sharedId: await addChirp(ctx, {
    authorId: 'riverwatch',
    text: 'Free sandbags at the Bedminster depot until ten tonight. Six a household, and bring a barrow if you have one.',
    topics: ['community', 'emergencies'],
  }),
});

const CHATS: SampleChat[] = [
  {
    memberIds: ['maya', 'tom'],
    lastLooked: { maya: 20 },
    lines: [
      [A_DAY_AGO + 40, 'tom', 'Are you on shift tomorrow night? The tide tables look ugly.'],
      [A_DAY_AGO + 31, 'maya', 'From seven. We’ve already moved two ambulances up the hill.'],
      [44, 'tom', photo('harbour')],
      [43, 'tom', 'The harbour just now. Calm as anything, for the moment'],
      [25, 'maya', sandbagChirp],
      [24, 'maya', 'Can you put this in your live page? People keep asking us'],
      [7, 'tom', 'Done, it’s pinned at the top'],
      [6, 'tom', voiceNote],
    ],
  },
  {
    name: 'Allotment crew',
    memberIds: ['maya', 'jonas', 'samir', 'lena', 'owen'],
    lastLooked: { maya: 70, owen: 60 },
    lines: [
      [2 * A_DAY_AGO, 'maya', 'Work day on Saturday, ten o’clock. The shed roof won’t mend itself'],
      [2 * A_DAY_AGO - 12, 'owen', 'I can bring a ladder and unsolicited advice.'],
      [190, 'jonas', photo('allotment')],
      [189, 'jonas', 'The leeks have survived. The scarecrow has not'],
      [150, 'maya', 'He served us well 🫡'],
      [149, 'maya', '@lena_skies will Saturday stay dry?'],
      [52, 'lena', 'Until about two. After that I promise nothing'],
      [38, 'samir', 'Then I’ll bring lunch for one o’clock. Anyone not eat aubergine?'],
      [35, 'jonas', 'I eat everything 🍆'],
    ],
  },
  {
    memberIds: ['maya', 'priya'],
    lines: [
      [320, 'priya', 'IT WALKS'],
      [319, 'priya', robotClip],
      [301, 'maya', 'Better than half my Friday night patients'],
      [298, 'priya', 'I’m putting that on the poster'],
      [296, 'maya', voiceNote],
    ],
  },
  {
    memberIds: ['maya', 'crumb'],
    lines: [
      [3 * A_DAY_AGO, 'maya', 'Could you hold back a dozen cardamom buns for the station on Friday?'],
      [3 * A_DAY_AGO - 18, 'crumb', 'They’ll be in a box with your name on from six. Thirteen, naturally.'],
    ],
  },
];

async function addChat(ctx: ServerContext, { name, memberIds, lastLooked = {}, lines }: SampleChat): Promise<void> {
  const now = ctx.clock.now();
  const ago = (minutes: number): ServerContext => ({ ...ctx, clock: { now: () => now - minutes * MINUTE_MS } });
  const [[firstMinutesAgo]] = lines;
  const chatId = await (name
    ? addGroup(ago(firstMinutesAgo + 1), name, memberIds)
    : addDirectChat(ctx, memberIds[0], memberIds[1]));
  for (const [minutes, senderId, said] of lines) {
    await addMessage(
      ago(minutes),
      chatId,
      senderId,
      typeof said === 'string' ? said : await said(ago(minutes), senderId),
    );
  }
  await Promise.all(memberIds.map((uid) => readChat(ago(lastLooked[uid] ?? 0), chatId, uid)));
}

const seedChats: SeedStep = async ({ ctx }) => {
  await Promise.all(CHATS.map((chat) => addChat(ctx, chat)));
};

export default seedChats;
