import * as Linking from 'expo-linking';

import { showToast } from './toast';

/** Opens `url` in the browser. Addresses can come from providers, so only https opens. */
export function openWebPage(url: string): void {
  if (!url.startsWith('https://')) return;
  Linking.openURL(url).catch(() => showToast('Couldn’t open the link.'));
}
