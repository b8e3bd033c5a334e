import type { TextStyle } from 'react-native';

export const typography = {
  displayLarge: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -1 },
  headingLarge: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.6 },
  headingMedium: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.3 },
  headingSmall: { fontSize: 16, lineHeight: 21, fontWeight: '700', letterSpacing: -0.2 },
  paragraphLarge: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  paragraphMedium: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  controlLarge: { fontSize: 16, lineHeight: 20, fontWeight: '600' },
  controlMedium: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  controlSmall: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  captionLarge: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionMedium: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  captionSmall: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TypographyToken = keyof typeof typography;

export const spacing = { space4: 4, space8: 8, space12: 12, space16: 16, space24: 24, space32: 32 };

export const radii = {
  radius12: 12,
  radius16: 16,
  radius20: 20,
  radius24: 24,
  radius28: 28,
  radiusFull: 999,
};

/** In milliseconds. */
export const durations = { durationShort: 120, durationMedium: 240, durationLong: 400 };
