import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { initializeApp } from 'firebase-admin/app';

import { AUTH_URL, FIREBASE_OPTIONS, PROJECT_ID } from '@/dev/addresses';
import { createDiskMediaStore } from '@/dev/media/diskMediaStore';
import { createMediaRouter } from '@/dev/media/router';
import { systemClock } from '@/domain/time';
import { createServerContext } from '@/functions/src/context';
import { testMediaStoreContract } from '@/tests/support/mediaStoreContract';

const network = { isConnected: true };
jest.doMock('expo-network', () => ({ getNetworkStateAsync: async () => network }));
jest.doMock('@/dev/media/deviceFiles', () => require('@/dev/media/deviceFiles.web'));
const { createLocalMediaStore } = require('@/dev/media/localMediaStore');

let listener: Server;
let mediaUrl: string;

beforeAll(async () => {
  const app = express();
  listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  mediaUrl = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const services = { clock: systemClock, media: createDiskMediaStore(mediaUrl), newsSources: [], push: null };
  app.use(createMediaRouter(createServerContext(initializeApp({ projectId: PROJECT_ID }), services)));
});
afterEach(() => void (network.isConnected = true));
afterAll(() => listener.close().closeAllConnections());

const storeWith = (token: string) => createLocalMediaStore({ token: async () => token, watch: jest.fn() }, mediaUrl);

async function newDevice() {
  const signUp = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${FIREBASE_OPTIONS.apiKey}`;
  const answer = await fetch(signUp, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{}' });
  const { localId, idToken } = await answer.json();
  return { uid: localId, store: storeWith(idToken) };
}

testMediaStoreContract(() => ({ server: createDiskMediaStore(mediaUrl), newDevice }));

const fileOf = (mimeType: string) => ({
  uri: URL.createObjectURL(new Blob(['data'], { type: mimeType })),
  mimeType,
  bytes: 4,
});

test('the stand-in takes a browser’s voice note, but no page, nothing signed out and nothing offline', async () => {
  const { store } = await newDevice();
  expect(await store.upload(fileOf('audio/webm;codecs=opus'), 'chat')).toMatch('/chat/');
  await expect(store.upload(fileOf('text/html'), 'chat')).rejects.toThrow('400');
  await expect(storeWith('').upload(fileOf('image/jpeg'), 'chat')).rejects.toThrow('403');
  network.isConnected = false;
  await expect(store.upload(fileOf('image/jpeg'), 'chat')).rejects.toThrow('no connection');
});
