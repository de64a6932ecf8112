import { XMLParser } from 'fast-xml-parser';
import { name as componentName } from '../../../app.json';
import { codegenConfig, version } from '../../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/theme/colors';
import {
  FONT_FILE_NAMES,
  NATIVE_LOCALES,
  readBytes,
  readPngHeader,
  readText,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

const readXml = (filePath: string) =>
  xmlParser.parse(readText(`${MAIN_DIRECTORY}/${filePath}`));

describe('AndroidManifest.xml', () => {
  const { manifest } = readXml('AndroidManifest.xml');
  const { application } = manifest;
  const permissions: { name: string; node?: string }[] =
    manifest['uses-permission'];

  it('requests only the permissions for requests, alerts and background refresh', () => {
    expect(permissions.filter(({ node }) => node !== 'remove')).toEqual(
      [
        'INTERNET',
        'POST_NOTIFICATIONS',
        'VIBRATE',
        'RECEIVE_BOOT_COMPLETED',
        'WAKE_LOCK',
      ].map(name => ({ name: `android.permission.${name}` })),
    );
  });

  it.each(['fontScale', 'locale', 'layoutDirection', 'uiMode'])(
    'keeps the activity when %s changes',
    setting => {
      expect(application.activity.configChanges.split('|')).toContain(setting);
    },
  );

  it.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_NOTIFICATION_POLICY',
    'FOREGROUND_SERVICE',
    'SCHEDULE_EXACT_ALARM',
  ])('removes %s from the merged manifest', name => {
    expect(permissions).toContainEqual({
      name: `android.permission.${name}`,
      node: 'remove',
    });
  });

  it('takes the cleartext setting from the build type', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    // A network security configuration would override the attribute.
    expect(application.networkSecurityConfig).toBeUndefined();
  });

  it('disables backup', () => {
    expect(application.allowBackup).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes databases from %s',
    section => {
      const rules = readXml('res/xml/data_extraction_rules.xml');

      expect(application.dataExtractionRules).toBe(
        '@xml/data_extraction_rules',
      );
      expect(rules['data-extraction-rules'][section].exclude).toContainEqual({
        domain: 'database',
        path: '.',
      });
    },
  );

  it('declares every language of the app', () => {
    const config = readXml('res/xml/locale_config.xml')['locale-config'];

    expect(application.localeConfig).toBe('@xml/locale_config');
    expect(config.locale).toEqual(NATIVE_LOCALES.map(name => ({ name })));
  });

  it('holds a placeholder instead of a Google Maps key', () => {
    expect(application['meta-data']).toEqual({
      name: 'com.google.android.geo.API_KEY',
      value: '${mapsApiKey}',
    });
  });
});

describe('Android build', () => {
  const buildScript = readText('android/app/build.gradle');

  it('has the application id app.terrabrief', () => {
    expect(buildScript).toContain('applicationId "app.terrabrief"');
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it('generates module specs into the package of their implementations', () => {
    expect(buildScript).toContain(
      `namespace "${codegenConfig.android.javaPackageName}"`,
    );
  });

  it('never assigns the debug key to a build type', () => {
    expect(buildScript).not.toContain('signingConfigs.debug');
  });

  it.each(['storePassword', 'keyPassword', 'mapsApiKey'])(
    'reads %s from the environment',
    property => {
      expect(buildScript).toMatch(new RegExp(`${property}[ =(]+System.getenv`));
    },
  );

  it('starts the component that app.json names', () => {
    expect(
      readText(`${MAIN_DIRECTORY}/java/app/terrabrief/MainActivity.kt`),
    ).toContain(`getMainComponentName(): String = "${componentName}"`);
  });
});

describe('Android assets', () => {
  it.each([
    ['values', LIGHT_COLORS.background],
    ['values-night', DARK_COLORS.background],
  ])(
    "include the theme's background color in %s",
    (directory, expectedColor) => {
      const { resources } = readXml(`res/${directory}/colors.xml`);

      expect(resources.color).toContainEqual({
        name: 'app_background',
        '#text': expectedColor,
      });
    },
  );

  it.each(FONT_FILE_NAMES)('include an identical copy of %s', fileName => {
    const copy = readBytes(`${MAIN_DIRECTORY}/assets/fonts/${fileName}`);

    expect(copy.equals(readBytes(`src/assets/fonts/${fileName}`))).toBe(true);
  });

  it.each(['foreground', 'monochrome'])(
    'include the %s layer of the adaptive icon at 108 dp',
    layer => {
      const icon = readXml('res/mipmap-anydpi-v26/ic_launcher.xml');
      const [, resourceName] = icon['adaptive-icon'][layer].drawable.split('/');

      expect(
        readPngHeader(
          `${MAIN_DIRECTORY}/res/mipmap-xxxhdpi/${resourceName}.png`,
        ),
      ).toEqual({ width: 432, height: 432, hasAlpha: true });
    },
  );
});
