import { Appearance, type ColorSchemeName } from 'react-native';

/** Adds `Appearance.setColorScheme`, which react-native-web lacks. It colors the scroll bars. */
export function installAppearance(): void {
  Object.assign(Appearance, {
    setColorScheme: (scheme: ColorSchemeName) => {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
  });
}
