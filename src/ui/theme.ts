import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

const LIGHT = {
  background: '#F3F6FA',
  surface: '#FFFFFF',
  text: '#0D2238',
  secondaryText: '#475D76',
  primary: '#0B4A80',
  onPrimary: '#FFFFFF',
  tonal: '#D8E7F7',
  hairline: '#CFDAE8',
  /** For the edge of a field or switch, which needs a contrast of 3. */
  outline: '#74889F',
  accent: '#C2402A',
  onAccent: '#FFFFFF',
  accentTonal: '#FFE3DB',
  star: '#C98300',
  onStar: '#08182B',
  error: '#A8182F',
  errorTonal: '#FCE4E7',
  inverse: '#0D2238',
  onInverse: '#E6EEF8',
  inversePrimary: '#9CCBFA',
  /** Light in both themes, because most site icons are drawn for a light tab bar. */
  iconPlate: '#F3F6FA',
  ripple: 'rgba(60, 130, 200, 0.16)',
  scrim: 'rgba(8, 24, 43, 0.5)',
  monograms: ['#D8E7F7', '#CFEBEE', '#DDE1FA', '#C6E2F7', '#D2EEE4', '#DFE6EF'],
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  background: '#08182B',
  surface: '#0F2540',
  text: '#E6EEF8',
  secondaryText: '#A3B8D1',
  primary: '#9CCBFA',
  onPrimary: '#08182B',
  tonal: '#1B4068',
  hairline: '#244262',
  outline: '#607E9F',
  accent: '#FF9A82',
  onAccent: '#08182B',
  accentTonal: '#5A2A24',
  star: '#F5C451',
  onStar: '#08182B',
  error: '#FFB2BA',
  errorTonal: '#461826',
  inverse: '#E6EEF8',
  onInverse: '#0D2238',
  inversePrimary: '#0B4A80',
  iconPlate: '#E6EEF8',
  ripple: 'rgba(110, 165, 220, 0.18)',
  scrim: 'rgba(0, 5, 12, 0.66)',
  monograms: ['#1B4068', '#14474F', '#2C3873', '#134A70', '#164A41', '#2E4259'],
};

/** The user's highlights, in both themes. Over text it is made see-through. */
export const HIGHLIGHTER = '#FFC828';

export const RADIUS = { card: 6, button: 8, sheet: 14 } as const;
export const GUTTER = 12;
export const TOUCH_TARGET = 48;
/** Keeps lines short enough to read on a tablet. */
export const READABLE_WIDTH = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
export const FLOATING_SHADOW = '0 3px 10px rgba(4, 14, 28, 0.3)';

function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    roundness: 2,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.tonal,
      secondaryContainer: colors.tonal,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.tonal,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.error,
      surfaceDisabled: colors.hairline,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.inversePrimary,
    },
  };
}

export const PAPER_THEMES = { light: paperTheme(MD3LightTheme, LIGHT), dark: paperTheme(MD3DarkTheme, DARK) };

export function useIsDark(): boolean {
  return useTheme().dark;
}

export function useColors(): Colors {
  return useIsDark() ? DARK : LIGHT;
}

/** Returns a hook. The styles of each theme are built once, when first used. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = built.get(colors) ?? StyleSheet.create(build(colors));
    built.set(colors, styles);
    return styles;
  };
}
