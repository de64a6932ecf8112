// Metro registers image assets in React Native's registry, while <Image> of
// react-native-web reads its own. Both must use the same registry.
Object.assign(
  require('@react-native/assets-registry/registry'),
  require('react-native-web/dist/cjs/modules/AssetRegistry'),
);
