import { once } from 'node:events';
import { connect, constants, createServer, type IncomingHttpHeaders, type ServerHttp2Stream } from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { PORTS } from '@/dev/addresses';

/**
 * What can become of a write. It is `cut` off before it arrives; it arrives, but the connection breaks before the answer
 * (`lostAck`) or the answer never comes (`silence`); or it is `stalled` on the way, and arrives when the test says.
 */
export const FAULTS = ['cut', 'lostAck', 'silence', 'stalled'] as const;
export type Fault = (typeof FAULTS)[number];

/** One device's connection to the Firestore emulator: a gRPC proxy on a free loopback port. */
export interface FaultyLink {
  port: number;
  /** Each write takes the first of these. Null, or none left, lets it through. */
  plan: (Fault | null)[];
  suffered: Fault[];
  /** Resolves when the next write has left the device, before its fate is known. */
  nextWrite(): Promise<unknown>;
  /** Breaks every connection, the listeners' too. */
  cut(): void;
  /** Resolves when the whole of the next stalled write is on its way, so that nothing the device does can stop it. */
  nextStall(): Promise<unknown>;
  /** Lets the stalled writes arrive, newest first. Resolves to how many reached Firestore, which may have refused them. */
  landStalled(): Promise<number>;
  close(): void;
}

const ignore = (): void => undefined;

/** In a browser or on a phone the SDK abandons an unanswered request. Node's never does, so the link does it for it. */
export async function startFaultyLink(abandonAfterMs: number): Promise<FaultyLink> {
  const emulator = connect(`http://127.0.0.1:${PORTS.firestore}`).on('error', ignore);
  const sockets = new Set<Socket>();
  const stalled: (() => Promise<boolean>)[] = [];

  function relay(stream: ServerHttp2Stream, headers: IncomingHttpHeaders): void {
    const onward = emulator.request(headers).on('error', () => stream.close());
    let trailers = {};
    onward.on('trailers', (received) => (trailers = received));
    onward.on('response', (answer) => {
      if (stream.destroyed || stream.closed) return;
      if ('grpc-status' in answer) return stream.respond(answer, { endStream: true });
      stream.respond(answer, { waitForTrailers: true });
      onward.pipe(stream).on('wantTrailers', () => stream.sendTrailers(trailers));
    });
    stream.on('close', () => onward.destroy()).pipe(onward);
  }

  async function inflict(fault: Fault, stream: ServerHttp2Stream, headers: IncomingHttpHeaders): Promise<void> {
    // Null if the device went away before it had sent it all.
    const sending = buffer(stream.iterator({ destroyOnReturn: false })).catch(() => null);
    async function land(): Promise<boolean> {
      const body = await sending;
      if (body) await once(emulator.request(headers).end(body).resume(), 'close');
      return body !== null;
    }
    link.suffered.push(fault);
    if (fault === 'stalled') stalled.unshift(land);
    else if (fault !== 'cut') await land();
    if (fault === 'cut' || fault === 'lostAck') link.cut();
    if (fault === 'stalled' && (await sending)) server.emit('stall');
  }

  const server = createServer()
    .on('connection', (socket: Socket) => sockets.add(socket.on('close', () => sockets.delete(socket))))
    .on('stream', (stream: ServerHttp2Stream, headers) => {
      stream.on('error', ignore);
      const isWrite = headers[':path']?.endsWith('/Commit');
      const fault = isWrite && link.plan.shift();
      if (fault) inflict(fault, stream, headers).catch(ignore);
      else relay(stream, headers);
      if (!isWrite) return;
      setTimeout(() => stream.close(constants.NGHTTP2_CANCEL), abandonAfterMs).unref();
      server.emit('write');
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  const link: FaultyLink = {
    port: (server.address() as AddressInfo).port,
    plan: [],
    suffered: [],
    nextWrite: () => once(server, 'write'),
    nextStall: () => once(server, 'stall'),
    cut: () => sockets.forEach((socket) => socket.destroy()),
    async landStalled() {
      let arrived = 0;
      for (const land of stalled.splice(0)) arrived += Number(await land());
      return arrived;
    },
    close() {
      link.cut();
      server.close();
      emulator.destroy();
    },
  };
  return link;
}
