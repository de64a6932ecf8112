const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    platforms: [...defaultConfig.resolver.platforms, 'web'],
    resolveRequest(context, moduleName, platform) {
      if (platform !== 'web') {
        return context.resolveRequest(context, moduleName, platform);
      }
      // preferNativePlatform: false excludes *.native.js files from the web bundle.
      return context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      );
    },
  },
});
