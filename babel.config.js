module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      // Jest then loads a module on its first use, as Metro's inline requires do on the phone.
      api.env('test') ? { lazyImportExportTransform: () => true } : {},
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
});
