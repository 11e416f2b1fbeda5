import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useActiveColorScheme, useColors } from '../hooks/useColors';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useActiveColorScheme() === 'dark';

  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}
