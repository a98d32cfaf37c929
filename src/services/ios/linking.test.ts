import { Linking } from 'react-native';
import { storeRouteLink } from '../../../dev/testing/ios/cuehopModuleMock';
import { emitAppState, emitUrl } from '../../../dev/testing/ios/systemEvents';
import { ROUTE_LINK } from '../../domain/links/deepLinks';
import { linkSource, urlOpener } from './linking';

const COMMAND_LINK = 'cuehop://open?command=1';

/** Starts as the app does and returns the live list of delivered links. */
function startListening() {
  const urls = [];
  const unsubscribe = linkSource.subscribe((url) => urls.push(url));
  const startup = linkSource.getInitialUrl().then((url) => url !== null && urls.push(url));
  return { urls, startup, unsubscribe };
}

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
});

describe('linkSource', () => {
  test('returns the launch URL', async () => {
    Linking.getInitialURL.mockResolvedValue(COMMAND_LINK);

    expect(await linkSource.getInitialUrl()).toBe(COMMAND_LINK);
  });

  test('returns null for a launch from the icon', async () => {
    expect(await linkSource.getInitialUrl()).toBeNull();
  });

  test('returns an intent that ran before JavaScript as the initial URL', async () => {
    storeRouteLink();

    expect(await linkSource.getInitialUrl()).toBe(ROUTE_LINK);
  });

  test('delivers an intent that ran before JavaScript once when the app becomes active later', async () => {
    storeRouteLink();

    const { urls, startup } = startListening();
    await startup;
    emitAppState('active');

    expect(urls).toEqual([ROUTE_LINK]);
  });

  test('delivers an intent that ran before JavaScript once when the app becomes active first', async () => {
    storeRouteLink();

    const { urls, startup } = startListening();
    emitAppState('active');
    await startup;

    expect(urls).toEqual([ROUTE_LINK]);
  });

  test('delivers an intent that runs during start-up once', async () => {
    const { urls, startup } = startListening();
    storeRouteLink();
    await startup;

    expect(urls).toEqual([ROUTE_LINK]);
  });

  test('delivers each warm intent once', async () => {
    const { urls, startup } = startListening();
    await startup;

    storeRouteLink();
    emitAppState('active');
    emitAppState('background');
    emitAppState('active');
    storeRouteLink();

    expect(urls).toEqual([ROUTE_LINK, ROUTE_LINK]);
  });

  test('delivers a repeated deep link each time', () => {
    const { urls } = startListening();

    emitUrl(COMMAND_LINK);
    emitUrl(COMMAND_LINK);

    expect(urls).toEqual([COMMAND_LINK, COMMAND_LINK]);
  });

  test('delivers nothing after unsubscribing', async () => {
    const { urls, startup, unsubscribe } = startListening();
    await startup;

    unsubscribe();
    emitUrl(COMMAND_LINK);
    storeRouteLink();
    emitAppState('active');

    expect(urls).toEqual([]);
  });
});

describe('urlOpener', () => {
  test('resolves false for a declared scheme with no app', async () => {
    Linking.canOpenURL.mockResolvedValueOnce(false);

    expect(await urlOpener.canOpenUrl('slack://open')).toBe(false);
  });

  test('rejects the check of an undeclared scheme', async () => {
    Linking.canOpenURL.mockRejectedValueOnce(new Error('Add bear to LSApplicationQueriesSchemes'));

    await expect(urlOpener.canOpenUrl('bear://')).rejects.toThrow('LSApplicationQueriesSchemes');
  });

  test('rejects a failed open', async () => {
    Linking.openURL.mockImplementationOnce((url) =>
      Promise.reject(new Error(`Unable to open URL: ${url}`)),
    );

    await expect(urlOpener.openUrl('bear://')).rejects.toThrow('Unable to open URL: bear://');
  });
});
