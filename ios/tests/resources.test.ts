import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readPlist, readProjectFile, ROOT_DIRECTORY } from '../../dev/testing/ios/projectFiles';
import { DARK_THEME, FONTS, LIGHT_THEME } from '../../src/constants/theme';
import { APP_SCHEME, DECLARED_SCHEMES } from '../../src/domain/links/schemes';

const ASSET_CATALOG = 'ios/Cuehop/Images.xcassets';
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const info = readPlist('Info.plist');

describe('Info.plist', () => {
  test("registers the app's URL scheme", () => {
    expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual([APP_SCHEME]);
  });

  test("declares the app's list of query schemes", () => {
    expect(info.LSApplicationQueriesSchemes).toEqual(DECLARED_SCHEMES);
  });

  test('declares no more query schemes than iOS 27 reads', () => {
    expect(info.LSApplicationQueriesSchemes.length).toBeLessThanOrEqual(25);
  });

  test('registers every theme font and the icon font', () => {
    expect(info.UIAppFonts).toEqual([
      ...Object.values(FONTS).map((fontName) => `${fontName}.ttf`),
      ...readdirSync(join(ROOT_DIRECTORY, ICON_FONT_DIRECTORY)),
    ]);
  });

  test.each([
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has a sentence for %s', (key) => {
    expect(info[key]).toMatch(/^Cuehop .+\.$/);
  });

  test('uses the scene life cycle', () => {
    expect(
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([{ UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' }]);
  });

  test('leaves the theme and the status bar to the system', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
    expect(info.UIUserInterfaceStyle).toBeUndefined();
  });
});

test('is entitled to iCloud Documents in a container named after the bundle id', () => {
  const containers = ['iCloud.$(PRODUCT_BUNDLE_IDENTIFIER)'];

  expect(readPlist('Cuehop.entitlements')).toEqual({
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': containers,
    'com.apple.developer.ubiquity-container-identifiers': containers,
  });
});

describe('the privacy manifest', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');

  test('declares no tracking and no collected data', () => {
    expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
  });

  test.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'gives a reason for the %s APIs',
    (category) => {
      expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [expect.any(String)],
      });
    },
  );
});

describe('the asset catalog', () => {
  test("gives the launch screen each theme's background", () => {
    const { colors } = JSON.parse(
      readProjectFile(`${ASSET_CATALOG}/${info.UILaunchScreen.UIColorName}.colorset/Contents.json`),
    );

    const hexByAppearance = colors.map(({ appearances, color }) => {
      const { red, green, blue } = color.components;
      const hex = `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase();
      return [appearances?.[0].value ?? 'light', hex];
    });

    expect(Object.fromEntries(hexByAppearance)).toEqual({
      light: LIGHT_THEME.colors.background,
      dark: DARK_THEME.colors.background,
    });
  });

  test('has a 1024 px icon without alpha, as the App Store requires', () => {
    const iconSet = `${ASSET_CATALOG}/AppIcon.appiconset`;
    const [{ filename }] = JSON.parse(readProjectFile(`${iconSet}/Contents.json`)).images;
    const png = readFileSync(join(ROOT_DIRECTORY, iconSet, filename));

    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };

    const rgbColorType = 2;
    expect(header).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
  });
});
