import {Platform, type TextStyle, type ViewStyle} from 'react-native';

export const colors = {
  background: '#000009',
  surface: '#1B1B24',
  scrim: 'rgba(0, 0, 9, 0.6)',
  violet: '#AA4EFF',
  rose: '#FF5E87',
  amber: '#FFB547',
  amberFill: 'rgba(255, 181, 71, 0.14)',
  mint: '#4FD8AF',
  gradientStart: '#9333EA',
  gradientEnd: '#D92662',
  selected: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.08)',
  glassRaised: 'rgba(255, 255, 255, 0.16)',
  outline: 'rgba(255, 255, 255, 0.4)',
  ghost: 'rgba(255, 255, 255, 0.1)',
} as const;

/** Each keeps a contrast of 4.5 on the background; `inverse` on `selected`. */
export const textColors = {
  primary: '#FFFFFF',
  secondary: 'rgba(255, 255, 255, 0.72)',
  muted: 'rgba(255, 255, 255, 0.6)',
  inverse: colors.background,
  link: '#C58BFF',
  score: colors.amber,
  warning: colors.amber,
  danger: colors.rose,
  success: colors.mint,
} as const;

export type TextColor = keyof typeof textColors;

/** Light enough for `inverse` initials. */
export const avatarColors = [
  '#E9BD5B',
  '#FF8A6B',
  '#7FC8FF',
  '#D4E85A',
  '#F4A6B8',
  '#FFC857',
  '#C58BFF',
  '#4FD8AF',
];

export interface Wash {
  color: string;
  opacity: number;
}

export const washes = {
  teal: {color: '#15485D', opacity: 0.52},
  violet: {color: colors.gradientStart, opacity: 0.3},
} satisfies Record<string, Wash>;

export const spacing = {xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48} as const;

export const radii = {
  thumbnail: 6,
  field: 12,
  poster: 12,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  gutter: spacing.md,
  /** The gap between the cards of a list. */
  cardGap: 12,
  touchTarget: Platform.select({android: 48, default: 44}),
  chip: 36,
  button: 52,
  /** Bottom padding that keeps a tab's list clear of the floating tab bar. */
  tabBarClearance: 120,
  /** How far a list renders beyond the screen. Each extra row delays a filter's result. */
  listDrawDistance: 200,
  columnMaxWidth: 680,
  sheetMaxWidth: 520,
  tabletMinSide: 600,
} as const;

export const durations = {
  fade: 200,
  switcher: 250,
  sheet: 300,
  shimmer: 1500,
} as const;

/** The file names equal the PostScript names, so both platforms resolve them. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
  extraBoldItalic: 'Inter-ExtraBoldItalic',
} as const;

export const typography = {
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.8,
  },
  section: {
    fontFamily: fonts.semiBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  heading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  label: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  tab: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

/** The largest text scale at which side-by-side labels still fit. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const glass = {
  backgroundColor: colors.glass,
  borderWidth: 1,
  borderColor: 'rgba(255, 255, 255, 0.05)',
  borderTopColor: colors.glassRaised,
  borderBottomColor: 'transparent',
} satisfies ViewStyle;

export const fieldBox = {
  minHeight: 48,
  paddingHorizontal: spacing.md,
  paddingVertical: 12,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radii.field,
} satisfies ViewStyle;
