import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  display: { fontSize: 25, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** For text in bars that do not scroll, which would otherwise leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Sign-in and invite codes, which people read out and copy one character at a time. */
export const CODE_TEXT_STYLE: TextStyle = {
  fontSize: TYPOGRAPHY.display.fontSize,
  fontWeight: TYPOGRAPHY.display.fontWeight,
  letterSpacing: 6,
  textAlign: 'center',
};
