import type { ServerContext } from './feature';

/** Memory that lasts as long as one function instance. It hangs on the context, so a new context is a cold start. */
export function perInstance<Memory>(create: () => Memory): (ctx: ServerContext) => Memory {
  const memories = new WeakMap<ServerContext, Memory>();
  return (ctx) => {
    const memory = memories.get(ctx) ?? create();
    memories.set(ctx, memory);
    return memory;
  };
}
