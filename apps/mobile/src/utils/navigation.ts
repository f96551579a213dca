import { router, type Href } from 'expo-router';

/** Returns to the previous screen, or to Home when a deep link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Closes the screens that cover the tabs, and shows the tab at `href`. */
export function openTab(href: Href): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  // dismissAll empties one stack, and a module list in a second stack can still cover the tabs.
  router.dismissTo(href);
  // The tab navigator ignores dismissTo.
  router.navigate(href);
}
