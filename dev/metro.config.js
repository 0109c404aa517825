const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const PROJECT_ROOT = path.resolve(__dirname, '..');

// The renderer is the only mapping: dev/index.js passes every stand-in as a prop.
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  projectRoot: PROJECT_ROOT,
  watchFolders: [PROJECT_ROOT],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest,
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
