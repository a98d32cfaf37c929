import { readPlist, readProjectFile } from '../../dev/testing/ios/projectFiles';
import { ROUTE_LINK } from '../../src/domain/links/deepLinks';

const STORE_CALL = 'PendingLink.storeRouteLink()';

const goIntent = readProjectFile('ios/Cuehop/GoIntent.swift');
const pendingLink = readProjectFile('ios/Cuehop/PendingLink.swift');
const sceneDelegate = readProjectFile('ios/Cuehop/SceneDelegate.swift');

/** Returns the Swift method whose signature contains `label`. */
function extractMethod(source, label) {
  return source.match(/^ {2}func .+?^ {2}\}$/gms).find((method) => method.includes(label));
}

describe('the pending link', () => {
  test('is the route link', () => {
    expect(pendingLink).toContain(`"url": "${ROUTE_LINK}"`);
  });

  test('is read by the TurboModule under the names that Swift writes', () => {
    const turboModule = readProjectFile('ios/Cuehop/CuehopModule.mm');
    const names = pendingLink.match(/"[^"\n]+"/g).filter((name) => name !== `"${ROUTE_LINK}"`);

    expect(names).toHaveLength(4);
    expect(names.filter((name) => !turboModule.includes(`@${name}`))).toEqual([]);
  });
});

describe('the App Intent', () => {
  test('opens the app and stores the link', () => {
    expect(goIntent).toMatch(/openAppWhenRun: Bool = true/);
    expect(extractMethod(goIntent, 'perform()')).toContain(STORE_CALL);
  });

  test('is published as an App Shortcut', () => {
    expect(goIntent).toMatch(/AppShortcutsProvider.+intent: GoIntent\(\)/s);
  });

  test('names the app in every phrase', () => {
    const phrases = goIntent.match(/phrases: \[(.+?)\]/s)[1].match(/"[^"]+"/g);

    expect(phrases.filter((phrase) => !phrase.includes('\\(.applicationName)'))).toEqual([]);
  });
});

describe('the quick action', () => {
  test('is the only one, as SceneDelegate assumes', () => {
    expect(readPlist('Info.plist').UIApplicationShortcutItems).toMatchObject([
      { UIApplicationShortcutItemTitle: 'Go' },
    ]);
  });

  test.each([
    ['cold', 'willConnectTo'],
    ['warm', 'performActionFor'],
  ])('stores the link on a %s start', (_start, label) => {
    expect(extractMethod(sceneDelegate, label)).toContain(STORE_CALL);
  });
});

describe('a deep link', () => {
  test('reaches the launch options on a cold start', () => {
    expect(sceneDelegate).toContain('launchUrl: connectionOptions.urlContexts.first?.url');
    expect(readProjectFile('ios/Cuehop/AppDelegate.swift')).toContain(
      'launchOptions[.url] = launchUrl',
    );
  });

  test('reaches Linking on a warm start', () => {
    expect(extractMethod(sceneDelegate, 'openURLContexts urlContexts')).toContain(
      'RCTLinkingManager.application(',
    );
  });
});
