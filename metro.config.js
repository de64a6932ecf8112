const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // The geodata generators install 300 MB of packages that no bundle imports.
    blockList: [/scripts[/\\]geodata[/\\]/],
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
