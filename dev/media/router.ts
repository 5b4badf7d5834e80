import { Router } from 'express';

import type { ServerContext } from '@/functions/src/core/feature';

export function createMediaRouter(_ctx: ServerContext): Router {
  return Router();
}
