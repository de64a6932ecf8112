export const APP_NAME = 'Terrabrief';

/** Equal to `version` in package.json. */
export const APP_VERSION = '1.1.0';
