import { router } from 'expo-router';

/** Leaves the current screen. One that a link opened can have no history, and returns to Saved. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
