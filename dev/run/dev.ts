import { parseArgs } from 'node:util';

import { SetupError } from '@/scripts/support/command';
import { fromRoot } from '@/scripts/support/paths';

import { lanAddress } from './lan';
import { runWithCleanup } from './lifetime';

const FLAGS = ['fresh', 'lan', 'live-news', 'preview'];

async function main(): Promise<void> {
  const flags = Object.keys(parseArgs({ strict: false }).values);
  const unknown = flags.find((flag) => !FLAGS.includes(flag));
  if (unknown) throw new SetupError(`Unknown option --${unknown}. The options are --${FLAGS.join(', --')}.`);
  const [fresh, lan, liveNews, preview] = FLAGS.map((flag) => flags.includes(flag));
  if (lan && preview) throw new SetupError('A preview serves only the web build. For a phone: npm run dev -- --lan');

  if (lan) process.env.EXPO_PUBLIC_DEV_HOST = lanAddress();
  if (preview) process.env.WRENWIRE_STATE = fromRoot('.dev', 'preview');
  // These read the variables above as they load.
  await import('@/dev/emulatorEnv');
  const { APP_URL, CONSOLE_URL, HOST, PORTS, STAND_INS_URL } = await import('@/dev/addresses');
  const { startExportedApp, startLiveApp } = await import('./stack');
  const { tickJobs } = await import('./jobs');

  if (lan) console.log(`--lan opens the emulators, which have no passwords, to everyone on the network of ${HOST}.`);
  console.log('Starting the emulators and compiling the app. The first start takes a minute or two.');
  tickJobs(await (preview ? startExportedApp : startLiveApp)({ keepData: true, fresh, liveNews, largeSeed: preview }));

  console.log(`\nWrenwire is ready at ${APP_URL}`);
  console.log(`  Moderators' console  ${CONSOLE_URL}`);
  console.log(`  Break a news story   ${STAND_INS_URL}/publishers`);
  if (lan) console.log(`  In Expo Go           exp://${HOST}:${PORTS.app}`);
  console.log('Ctrl-C saves the data and stops everything.');
  await new Promise(() => undefined);
}

runWithCleanup(main, 0);
