import type { TextStyle } from 'react-native';

// One family per weight: with `fontWeight`, Android falls back to the system font.
export const fontFamilies = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  semiBold: 'NotoSans-SemiBold',
  bold: 'NotoSans-Bold',
};

const { regular, medium, semiBold, bold } = fontFamilies;

export const typography = {
  largeTitle: { fontFamily: bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 29 },
  section: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  cardTitle: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  buttonCompact: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
