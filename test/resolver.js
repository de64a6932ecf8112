const resolveReanimated = require('react-native-reanimated/jest/resolver');

// Applies Metro's "react-native" main field, so that Jest loads the same files as the phone bundle.
function filterPackage(manifest) {
  const nativeMain = manifest['react-native'];
  return {
    ...manifest,
    main: typeof nativeMain === 'string' ? nativeMain : manifest.main,
    exports: manifest.name === 'react-native' ? undefined : manifest.exports,
  };
}

module.exports = (request, options) =>
  resolveReanimated(request, { ...options, packageFilter: filterPackage });
