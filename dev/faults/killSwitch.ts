import { AsyncLocalStorage } from 'node:async_hooks';

import { Auth } from 'firebase-admin/auth';
import { Firestore, WriteBatch } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/core/feature';

interface Life {
  effectsLeft: number;
  effects: Promise<unknown>[];
}

const lives = new AsyncLocalStorage<Life>();

/** Wraps something that changes the world outside the process. Once killed, a run's `catch` and `finally` can't either. */
function mortal<Args extends unknown[], Result>(
  effect: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  return function (this: unknown, ...args) {
    const life = lives.getStore();
    if (life && life.effectsLeft-- <= 0) return Promise.reject(new Error('Killed'));
    const result = effect.apply(this, args);
    life?.effects.push(result);
    return result;
  };
}

// Every write of the Admin SDK that the server makes passes through one of these.
WriteBatch.prototype.commit = mortal(WriteBatch.prototype.commit);
Firestore.prototype.runTransaction = mortal(Firestore.prototype.runTransaction);
Firestore.prototype.recursiveDelete = mortal(Firestore.prototype.recursiveDelete);
Auth.prototype.deleteUser = mortal(Auth.prototype.deleteUser);

/**
 * Runs `work` on a new instance that dies after so many effects: commits, deleted files and sign-ins, and pushes.
 * Resolves to how many it had.
 */
export async function killedAfter(
  effects: number,
  { media, push, ...ctx }: ServerContext,
  work: (ctx: ServerContext) => Promise<void>,
): Promise<number> {
  const life: Life = { effectsLeft: effects, effects: [] };
  const services = {
    media: media && { ...media, remove: mortal(media.remove) },
    push: push && { send: mortal(push.send) },
  };
  try {
    await lives.run(life, work, { ...ctx, ...services });
  } catch (error) {
    if (life.effectsLeft >= 0) throw error;
  }
  await Promise.allSettled(life.effects);
  return life.effects.length;
}
