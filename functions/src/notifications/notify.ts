import { logger } from 'firebase-functions/logger';
import pMap from 'p-map';

import { type EventUpdate, hasHeard, withUpdate } from '@/domain/events/digest';
import { NOTIFICATION_KINDS, whatHappened } from '@/domain/notifications/kinds';
import { type Notification, notificationId, NOTIFICATIONS_KEPT_MS } from '@/domain/notifications/notification';
import type { Lens, Subject } from '@/domain/people/lens';
import type { User } from '@/domain/people/user';
import { routes } from '@/domain/routes';
import { fromStored } from '@/domain/stored';
import { readAllowance } from '@/functions/src/core/allowance';
import { readDoc } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';

import { willingRecipients } from './recipients';

/** Something that people should hear of. */
export interface Notice
  extends
    Pick<Notification, 'type' | 'targetType' | 'targetId' | 'path'>,
    Partial<Pick<Notification, 'actorId' | 'reason'>> {
  /** Names the event. Each person hears of an id once, unless its kind renews. */
  id: string;
  /** When it happened; by default, now. A kind that renews must give it, so that a repeat can be told from news. */
  at?: number;
  /** What it says and which outlets carry it, for each person's lens. It is not stored in the entry. */
  subject?: Subject;
  /** A news headline for the push. Never a person's words. */
  headline?: string;
  /** The outlet that wrote the headline. Someone who has muted it gets the push without. */
  headlineBy?: string;
  /** Gathers in the one entry with this `id`, which pushes again only once it has been read. */
  update?: EventUpdate;
}

function entryFields(notice: Notice, userId: string, at: number, earlier: Notification | undefined): object {
  const { type, targetType, targetId, path, update, actorId = null, reason = null } = notice;
  const read = NOTIFICATION_KINDS[type].countedElsewhere ?? false;
  const times = { createdAt: new Date(at), expiresAt: new Date(at + NOTIFICATIONS_KEPT_MS) };
  const gathered = update && { digest: withUpdate(earlier, update) };
  return { userId, type, actorId, targetType, targetId, path, reason, read, ...times, ...gathered };
}

function isNews({ type, update }: Notice, at: number, earlier: Notification | undefined): boolean {
  if (!earlier) return true;
  return update
    ? !hasHeard(earlier.digest, update)
    : Boolean(NOTIFICATION_KINDS[type].renews) && earlier.createdAt < at;
}

/** Writes the entries that are missing, and resolves to the people who are then due a push. */
function addEntries(ctx: ServerContext, notice: Notice, userIds: readonly string[]): Promise<string[]> {
  const { rationed } = NOTIFICATION_KINDS[notice.type];
  const at = Math.floor(notice.at ?? ctx.clock.now());
  const entries = ctx.db.collection('notifications');

  return ctx.db.runTransaction(async (tx) => {
    const stored = await tx.getAll(...userIds.map((uid) => entries.doc(notificationId(uid, notice.id))));
    const found = stored.filter(({ exists }) => exists).map((snapshot) => fromStored<Notification>(snapshot));
    const earlier = new Map(found.map((entry) => [entry.userId, entry]));
    const untold = userIds.filter((uid) => isNews(notice, at, earlier.get(uid)));
    const allowances = rationed
      ? await Promise.all(
          untold.map((uid) => readAllowance(ctx, tx, { uid, act: 'newsPush', itemId: `${notice.id}@${at}` })),
        )
      : [];

    const due: string[] = [];
    for (const [index, uid] of untold.entries()) {
      tx.set(entries.doc(notificationId(uid, notice.id)), entryFields(notice, uid, at, earlier.get(uid)));
      const stillUnread = notice.update && earlier.get(uid)?.read === false;
      if (stillUnread || allowances[index]?.retryAt) continue;
      allowances[index]?.spend();
      due.push(uid);
    }
    return due;
  });
}

const PARALLEL_PUSHES = 25;

function pushWording(notice: Notice, actor: User | null, lens: Lens): { title: string; body: string } {
  if (actor) return { title: actor.displayName, body: whatHappened(notice) };
  const { headline = '', headlineBy } = notice;
  const muted = headlineBy !== undefined && !lens({ publishers: [headlineBy] });
  return { title: whatHappened(notice), body: muted ? 'See what outlets are reporting' : headline };
}

/** A push is tried once, after its entry is stored: a lost one leaves the entry, but a doubled one cannot be undone. */
async function sendPushes(
  { push }: ServerContext,
  notice: Notice,
  actor: User | null,
  recipients: [uid: string, lens: Lens][],
): Promise<void> {
  if (!push) return;
  const path = notice.path ?? (actor ? routes.profile(actor.handle) : routes.notifications);
  await pMap(
    recipients,
    ([uid, lens]) =>
      push
        .send(uid, {
          ...pushWording(notice, actor, lens),
          path,
          notificationId: notificationId(uid, notice.id),
          type: notice.type,
        })
        .catch((error: unknown) => logger.warn('A push could not be sent.', error)),
    { concurrency: PARALLEL_PUSHES },
  );
}

/** Tells a few hundred people at most, in one transaction. For more, use `startFanOut`. */
export async function notifyAll(ctx: ServerContext, notice: Notice, userIds: readonly string[]): Promise<void> {
  const actor = notice.actorId ? await readDoc<User>(ctx.db, `users/${notice.actorId}`) : null;
  if (actor?.deleted) return;
  const recipients = await willingRecipients(ctx, notice, userIds);
  if (recipients.size === 0) return;
  const dueIds = await addEntries(ctx, notice, [...recipients.keys()]);
  const due = [...recipients].filter(([uid]) => dueIds.includes(uid));
  await sendPushes(ctx, notice, actor, due);
}

/** Lists and pushes a notice, unless the person caused it, switched it off or would not be shown it. Safe to repeat. */
export function notify(ctx: ServerContext, { userId, ...notice }: Notice & { userId: string }): Promise<void> {
  return notifyAll(ctx, notice, [userId]);
}
