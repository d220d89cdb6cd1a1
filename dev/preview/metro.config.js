const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const STATIC_FILES = {
  '/preview': { type: 'text/html', path: path.join(__dirname, 'index.html') },
  '/icons.ttf': {
    type: 'font/ttf',
    path: require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  },
};

module.exports = mergeConfig(getDefaultConfig(path.resolve(__dirname, '../..')), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest(context, moduleName, platform) {
      const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
      return context.resolveRequest({ ...context, preferNativePlatform: false }, webModuleName, platform);
    },
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
  server: {
    enhanceMiddleware: (metroMiddleware) => (request, response, next) => {
      const file = STATIC_FILES[request.url.split('?')[0]];
      if (!file) return metroMiddleware(request, response, next);
      response.setHeader('Content-Type', file.type).end(readFileSync(file.path));
    },
  },
});
