import type { Standing } from '@/domain/account/account';
import { isSwitchedOn, NOTIFICATION_KINDS, type NotificationSettings } from '@/domain/notifications/kinds';
import { type Circle, EMPTY_CIRCLE } from '@/domain/people/circle';
import { createLens, type Lens } from '@/domain/people/lens';
import { readDocs } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';
import { areBlocked } from '@/functions/src/people/circle';

import type { Notice } from './notify';

async function readByPerson<Doc>({ db }: ServerContext, collection: string, uids: string[]): Promise<Map<string, Doc>> {
  const docs = await readDocs<Doc & { id: string }>(db, collection, uids);
  return new Map(docs.map((doc) => [doc.id, doc]));
}

/** Those of `userIds` who can be reached, have the notice's switch on, and whose lens lets it through, with that lens. */
export async function willingRecipients(
  ctx: ServerContext,
  { type, actorId, subject }: Notice,
  userIds: readonly string[],
): Promise<Map<string, Lens>> {
  const others = userIds.filter((uid) => uid !== actorId && uid !== subject?.authorId);
  const [standings, settings, circles] = await Promise.all([
    readByPerson<Standing>(ctx, 'accounts', others),
    readByPerson<NotificationSettings>(ctx, 'notificationSettings', others),
    readByPerson<Circle>(ctx, 'circles', others),
  ]);
  const switchName = NOTIFICATION_KINDS[type].switch;
  const now = ctx.clock.now();

  const lenses = [...standings.keys()].map(
    (uid) => [uid, createLens(uid, { ...EMPTY_CIRCLE, ...circles.get(uid) }, now)] as const,
  );
  const willing = lenses.filter(([uid, lens]) => {
    const state = standings.get(uid)?.state;
    // A suspended person can open nothing, and hears only what cannot be switched off.
    const reachable = state === 'active' || (state === 'suspended' && switchName === null);
    return reachable && isSwitchedOn(settings.get(uid), switchName) && lens({ authorId: actorId, ...subject });
  });
  if (!actorId) return new Map(willing);

  // A circle hears of a block a moment after it is made.
  const blocked = await Promise.all(willing.map(([uid]) => areBlocked(ctx.db, uid, actorId)));
  return new Map(willing.filter((_, index) => !blocked[index]));
}
