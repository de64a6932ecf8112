const FORBIDDEN_PATTERNS = [
  /^(dev|test|bench|scripts)\//,
  /(^|\/)node_modules\/(react-native-web|react-dom)\//,
];

/** Returns the `sourcePaths`, relative to the project root, that a release must not contain. */
export const findForbiddenSources = (sourcePaths: string[]): string[] =>
  sourcePaths.filter(sourcePath =>
    FORBIDDEN_PATTERNS.some(pattern => pattern.test(sourcePath)),
  );
