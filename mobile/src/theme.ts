import type Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';
export type ToneName = 'accent' | 'info' | 'success' | 'warning' | 'danger' | 'neutral';
/** The color of a text or an icon. `overlay` is for use over photos and video. */
export type ForegroundName = 'text' | 'textMuted' | 'onAccent' | 'overlay' | ToneName;
export type IconName = keyof typeof Ionicons.glyphMap;

/** A foreground and background pair with a contrast ratio of at least 4.5. */
export interface ToneColors {
  foreground: string;
  background: string;
}

export interface Colors {
  background: string;
  surface: string;
  border: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  accentSubtle: string;
  tones: Record<ToneName, ToneColors>;
}

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: {
    background: '#FFFFFF',
    surface: '#F6F7FA',
    border: '#E0E4EC',
    text: '#14171F',
    textMuted: '#5C6578',
    accent: '#2456D6',
    onAccent: '#FFFFFF',
    accentSubtle: '#E9EFFD',
    tones: {
      accent: { foreground: '#2456D6', background: '#E9EFFD' },
      info: { foreground: '#0A5A8A', background: '#E1F1FC' },
      success: { foreground: '#0A6247', background: '#DAF5E8' },
      warning: { foreground: '#8A4308', background: '#FDF0CE' },
      danger: { foreground: '#B01E28', background: '#FDE6E6' },
      neutral: { foreground: '#454D5E', background: '#E9ECF2' },
    },
  },
  dark: {
    background: '#0D1016',
    surface: '#161A23',
    border: '#2A3140',
    text: '#F2F4F8',
    textMuted: '#9BA4B5',
    accent: '#7FA2FF',
    onAccent: '#0B1533',
    accentSubtle: '#1A2649',
    tones: {
      accent: { foreground: '#7FA2FF', background: '#1A2649' },
      info: { foreground: '#86D0FA', background: '#0B2C44' },
      success: { foreground: '#74E0B4', background: '#0A2E22' },
      warning: { foreground: '#F8CE62', background: '#3A2606' },
      danger: { foreground: '#FBA3A6', background: '#421316' },
      neutral: { foreground: '#C6CCD9', background: '#232937' },
    },
  },
};

/** Colors drawn over photos and video, identical in both schemes. */
export const OVERLAY_COLORS = {
  foreground: '#FFFFFF',
  translucent: 'rgba(13, 16, 22, 0.6)',
  transparent: 'rgba(13, 16, 22, 0)',
  opaque: '#000000',
  lightTranslucent: 'rgba(255, 255, 255, 0.85)',
  lightTransparent: 'rgba(255, 255, 255, 0)',
} as const;

export function getForegroundColor(colors: Colors, name: ForegroundName): string {
  switch (name) {
    case 'text':
    case 'textMuted':
    case 'onAccent':
      return colors[name];
    case 'overlay':
      return OVERLAY_COLORS.foreground;
    default:
      return colors.tones[name].foreground;
  }
}

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  amount: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  // A line height misaligns the text of a single-line TextInput on iOS.
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

/** WCAG's 200%. At the 357% that iOS allows, a header and a footer would fill the screen. */
export const MAX_FONT_SCALE = 2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, screen: 16, card: 14 } as const;

export const RADIUS = { input: 12, button: 14, card: 16, sheet: 24, round: 999 } as const;

export const HEIGHT = { control: 52, touchTarget: 44, chip: 36, badge: 24 } as const;

export const OPACITY = { pressed: 0.65, disabled: 0.4 } as const;
