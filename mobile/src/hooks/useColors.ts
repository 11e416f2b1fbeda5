import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferencesStore } from '../stores/preferencesStore';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from '../theme';

/** Returns the stored appearance, or the device's scheme when the appearance is `system`. */
export function useActiveColorScheme(): ColorScheme {
  const appearance = usePreferencesStore((state) => state.appearance);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? deviceScheme : appearance;
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useActiveColorScheme()];
}

/**
 * Builds one style sheet for each color scheme, and returns a hook that selects the active one.
 *
 * @example
 * const useStyles = createStylesHook((colors) => ({ card: { backgroundColor: colors.surface } }));
 */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Record<ColorScheme, Styles> = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useActiveColorScheme()];
  };
}
