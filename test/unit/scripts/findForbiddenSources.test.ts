import { findForbiddenSources } from '../../../scripts/findForbiddenSources';

describe('findForbiddenSources', () => {
  it.each([
    'dev/fiction/outlets.ts',
    'test/builders.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/some-library/node_modules/react-dom/index.js',
  ])('reports %s', sourcePath => {
    expect(findForbiddenSources([sourcePath])).toEqual([sourcePath]);
  });

  it.each([
    'src/App.tsx',
    'node_modules/some-library/dev/index.js',
    'node_modules/react-native-webview/index.js',
  ])('accepts %s', sourcePath => {
    expect(findForbiddenSources([sourcePath])).toEqual([]);
  });
});
