import { AppState, Linking } from 'react-native';
import type { LinkSource, UrlOpener } from '../linking';
import { NativeCuehop } from './NativeCuehop';

export const urlOpener: UrlOpener = {
  canOpenUrl: (url) => Linking.canOpenURL(url),
  async openUrl(url) {
    await Linking.openURL(url);
  },
};

// A pending link is delivered by whichever reader comes first, because reading it clears it.
export const linkSource: LinkSource = {
  async getInitialUrl() {
    return (await Linking.getInitialURL()) ?? NativeCuehop.consumePendingLink();
  },

  subscribe(listener) {
    function deliverPendingLink() {
      const url = NativeCuehop.consumePendingLink();
      if (url !== null) listener(url);
    }

    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => listener(url)),
      NativeCuehop.onPendingLink(deliverPendingLink),
      AppState.addEventListener('change', (state) => {
        if (state === 'active') deliverPendingLink();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
