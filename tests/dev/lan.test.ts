import { PORTS } from '@/dev/addresses';
import { expoHostEnv, lanAddress, lanEmulatorConfig, listenAddress } from '@/dev/run/lan';
import loopbackConfig from '@/firebase.dev.json';

const EMULATORS = ['auth', 'firestore', 'functions', 'hub'] as const;

test('by default everything listens on loopback, on the ports that the entries use', () => {
  expect(listenAddress()).toBe('127.0.0.1');
  for (const name of EMULATORS)
    expect(loopbackConfig.emulators[name]).toEqual({ host: '127.0.0.1', port: PORTS[name] });
});

test('--lan opens what a phone needs, and not the hub', () => {
  const { emulators } = lanEmulatorConfig();
  expect(EMULATORS.map((name) => emulators[name].host)).toEqual(['0.0.0.0', '0.0.0.0', '0.0.0.0', '127.0.0.1']);
});

test('--lan points the app at the computer’s address on its network', () => {
  const lo = [{ family: 'IPv4', internal: true, address: '127.0.0.1' }];
  const wifi = [
    { family: 'IPv6', internal: false, address: 'fe80::1' },
    { family: 'IPv4', internal: false, address: '192.0.2.7' },
  ];
  const docker0 = [{ family: 'IPv4', internal: false, address: '198.51.100.1' }];
  expect(() => lanAddress({ lo, docker0 })).toThrow('has no address');

  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    EXPO_PUBLIC_DEV_HOST: lanAddress({ lo, docker0, wifi }),
  });
  jest.isolateModules(() => {
    const { AUTH_URL, FUNCTIONS_URL, SIGN_IN_PROVIDER } = require('@/dev/addresses');
    for (const url of [AUTH_URL, FUNCTIONS_URL, SIGN_IN_PROVIDER.issuer])
      expect(new URL(url).hostname).toBe('192.0.2.7');
  });
  expect(expoHostEnv()).toEqual({ REACT_NATIVE_PACKAGER_HOSTNAME: '192.0.2.7' });
  environment.restore();
});
