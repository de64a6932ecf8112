import { parse, type PlistObject } from 'plist';
import { name as componentName } from '../../../app.json';
import { version } from '../../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/theme/colors';
import {
  FONT_FILE_NAMES,
  listFileNames,
  NATIVE_LOCALES,
  readPngHeader,
  readText,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Terrabrief';

const readPlist = (fileName: string) =>
  parse(readText(`${APP_DIRECTORY}/${fileName}`)) as PlistObject;

describe('Info.plist', () => {
  const info = readPlist('Info.plist');

  it('has no location usage description', () => {
    expect(Object.keys(info).filter(key => /Location/.test(key))).toEqual([]);
  });

  it('allows cleartext only on the local network', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('declares every language of the app', () => {
    expect(info.CFBundleLocalizations).toEqual(NATIVE_LOCALES);
  });

  it.each([...FONT_FILE_NAMES, 'MaterialDesignIcons.ttf'])(
    'registers %s',
    fileName => {
      expect(info.UIAppFonts).toContain(fileName);
    },
  );

  it('declares background fetch and its task', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  it('lets each screen set the status bar style', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it('adopts the scene life cycle', () => {
    expect(info.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });
});

describe('PrivacyInfo.xcprivacy', () => {
  it('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('Xcode project', () => {
  const project = readText('ios/Terrabrief.xcodeproj/project.pbxproj');

  it.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.terrabrief'],
    ['MARKETING_VERSION', version],
  ])('sets %s to %s in Debug and Release', (setting, expectedValue) => {
    const matches = project.matchAll(new RegExp(`${setting} = (.+);`, 'g'));

    expect([...matches].map(([, value]) => value)).toEqual([
      expectedValue,
      expectedValue,
    ]);
  });

  it.each([
    ...FONT_FILE_NAMES,
    'PrivacyInfo.xcprivacy',
    'LaunchScreen.storyboard',
  ])('copies %s into the app', fileName => {
    expect(project).toContain(`/* ${fileName} in Resources */,`);
  });

  it.each(listFileNames(APP_DIRECTORY, '.swift'))('compiles %s', fileName => {
    expect(project).toContain(`/* ${fileName} in Sources */,`);
  });

  it('starts the component that app.json names', () => {
    expect(readText(`${APP_DIRECTORY}/SceneDelegate.swift`)).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  it('launches on the background color of each theme', () => {
    const colorSet: {
      colors: { color: { components: Record<string, string> } }[];
    } = JSON.parse(
      readText(
        `${APP_DIRECTORY}/Images.xcassets/AppBackground.colorset/Contents.json`,
      ),
    );
    const hexColors = colorSet.colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replace(/0x/g, '');
    });

    expect(hexColors).toEqual([
      LIGHT_COLORS.background,
      DARK_COLORS.background,
    ]);
  });

  it('has a 1,024 px App Store icon without an alpha channel', () => {
    expect(
      readPngHeader(
        `${APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
      ),
    ).toEqual({ width: 1024, height: 1024, hasAlpha: false });
  });
});
