import { Appearance, type ColorSchemeName } from 'react-native';

export function installAppearance(): void {
  Object.assign(Appearance, { getColorScheme, setColorScheme });
}

/**
 * react-native-web reads, on every render, the media query that it also listens to. Chromium drops
 * the change event of a query that was read after the change, so this reads a separate one.
 */
function getColorScheme(): ColorSchemeName {
  return window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
}

/** react-native-web lacks this method. It colors the scroll bars. */
function setColorScheme(scheme: ColorSchemeName): void {
  document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
}
