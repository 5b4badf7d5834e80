const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration of the entry that lives in `projectRoot`: the repository's root, or dev/. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  // On web, expo-sqlite is a WebAssembly file.
  config.resolver.assetExts.push('wasm');
  // By default Metro leaves a core free, which on two cores means one file at a time.
  config.maxWorkers = Math.min(6, availableParallelism());
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, /[\\/]\.dev[\\/]/].flat();
  // Settings are inlined as a file is compiled, so a cache made with other settings must not be used.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
  );
  // A module runs when it is first used, not at start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    // NativeWind's default of 14 would make every class an eighth smaller on phones than on web.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
