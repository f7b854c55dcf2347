export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

// Each weight is its own family. Setting fontWeight as well makes Android use the system font.
export const typography = {
  amount: { fontFamily: fonts.extraBold, fontSize: 48, lineHeight: 58, letterSpacing: -1 },
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  key: { fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  header: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  total: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  action: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;
