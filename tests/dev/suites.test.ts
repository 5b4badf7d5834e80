import { spawnSync } from 'node:child_process';

// Benchmarks don't run in CI, and one that imports a screen's code would not even load. Jest's mocks would hide that.
test('every benchmark loads in Node', () => {
  const loadAll = `require('./dev/harness/modulesIn').modulesIn('dev/bench/suites').forEach(({ load }) => load())`;
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', '--eval', loadAll], { encoding: 'utf8' });
  expect({ status, stderr }).toMatchObject({ status: 0 });
});
