import { type ErrorRequestHandler, type Request, Router } from 'express';

import { checkSize, MAX_MEDIA_BYTES } from '@/domain/media/limits';
import { isPublicMediaKey, MEDIA_KINDS, parseMediaKey } from '@/domain/media/media';
import { Refusal, type RefusalCode } from '@/domain/refusal';
import { HOUR_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/src/core/feature';

import { deleteFile, pathOf, readRecord, saveFile, signatureOf } from './disk';

/** Nothing that a browser would run, such as SVG or HTML. */
const SERVED_TYPES = /^(image\/(jpeg|png|webp)|(video|audio)\/[\w.+-]+)(?=;|$)/;
const STATUSES: Partial<Record<RefusalCode, number>> = { 'permission-denied': 403, 'not-found': 404 };
const KEY = ':ownerId/:kind/:name';

const noSuchFile = (): Refusal => new Refusal('not-found', 'There is no such file.');

function keyOf({ params }: Request): string {
  const key = [params.ownerId, params.kind, params.name].join('/');
  if (!parseMediaKey(key)) throw noSuchFile();
  return key;
}

const answerRefusals: ErrorRequestHandler = (error, request, response, next) => {
  if (error instanceof Refusal) response.status(STATUSES[error.code] ?? 400).json(error.toReason());
  else if (!request.readableAborted) next(error);
};

/** The stand-in's file server: what a storage vendor and its access rules would do. */
export function createMediaRouter({ auth, clock, media }: ServerContext): Router {
  async function callerOf(request: Request): Promise<string> {
    const token = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    const verified = await auth.verifyIdToken(token).catch(() => null);
    if (!verified) throw new Refusal('permission-denied', 'Sign in first.');
    return verified.uid;
  }

  async function ownKeyOf(request: Request): Promise<string> {
    if (request.params.ownerId !== (await callerOf(request))) {
      throw new Refusal('permission-denied', 'That file is someone else’s.');
    }
    return keyOf(request);
  }

  return Router()
    .post('/uploads/:kind', async (request, response) => {
      const ownerId = await callerOf(request);
      const kind = MEDIA_KINDS.find((each) => each === request.params.kind);
      const mimeType = SERVED_TYPES.exec(request.get('Content-Type') ?? '')?.[0];
      const bytes = Number(request.get('Content-Length'));
      if (!kind || !mimeType || !bytes) throw new Refusal('invalid-argument', 'Send a photo, video or sound.');
      checkSize(bytes, MAX_MEDIA_BYTES[kind]);
      response
        .status(201)
        .type('text')
        .send(await saveFile(clock, { ownerId, kind, mimeType }, request));
    })
    .get(`/links/${KEY}`, async (request, response) => {
      response.json(await media?.urlFor(await ownKeyOf(request), clock.now() + HOUR_MS));
    })
    .get(`/files/${KEY}`, async (request, response) => {
      const key = keyOf(request);
      const record = await readRecord(key);
      if (!record) throw noSuchFile();
      const isPublic = isPublicMediaKey(key);
      const expiresAt = Number(request.query.expires);
      const isSigned = expiresAt > clock.now() && request.query.signature === signatureOf(record, expiresAt);
      if (!isPublic && !isSigned) throw new Refusal('permission-denied', 'This link has expired.');
      response.sendFile(pathOf(key), {
        dotfiles: 'allow',
        headers: {
          'Content-Type': record.media.mimeType,
          'Cache-Control': isPublic ? 'max-age=3600' : 'private, no-cache',
          'X-Content-Type-Options': 'nosniff',
        },
      });
    })
    .delete(`/files/${KEY}`, async (request, response) => {
      await deleteFile(await ownKeyOf(request));
      response.sendStatus(204);
    })
    .use(answerRefusals);
}
