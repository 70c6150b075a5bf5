import { StackActions, createNavigationContainerRef } from '@react-navigation/native';

/** For code that navigates from outside a screen, such as a tapped alert. */
export const navigationRef = createNavigationContainerRef();

/** Closes any pushed screens and shows a tab. */
export function openTab(screen, params) {
  if (navigationRef.isReady())
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params }));
}
