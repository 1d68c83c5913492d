export const FONTS = {
  regular: 'NotoSans_400Regular',
  medium: 'NotoSans_500Medium',
  bold: 'NotoSans_700Bold',
} as const;

export const TEXT_STYLES = {
  brand: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 46 },
  screenTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  sheetTitle: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 28 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  controlStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  detailMedium: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
