export const SIDE_MARGIN = 20;
export const TOUCH_TARGET = 44;
export const MOTION_MS = 200;
/** Title bars, sheet headers and the tab bar cannot wrap or scroll, so their text stops scaling here. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const radius = { badge: 6, thumbnail: 8, card: 12, sheet: 16, pill: 999 };

// A family for each weight: Android picks only between regular and bold by `fontWeight`.
export const fonts = {
  regular: { fontFamily: 'Pretendard-Regular' },
  medium: { fontFamily: 'Pretendard-Medium' },
  semibold: { fontFamily: 'Pretendard-SemiBold' },
  bold: { fontFamily: 'Pretendard-Bold' },
};

export const textKinds = {
  display: { fontSize: 32, lineHeight: 40, ...fonts.bold },
  headline: { fontSize: 21, lineHeight: 29, ...fonts.bold },
  title: { fontSize: 17, lineHeight: 24, ...fonts.semibold },
  row: { fontSize: 16, lineHeight: 22, ...fonts.regular },
  body: { fontSize: 16, lineHeight: 26, ...fonts.regular },
  label: { fontSize: 14, lineHeight: 20, ...fonts.regular },
  meta: { fontSize: 13, lineHeight: 18, ...fonts.regular },
  badge: { fontSize: 12, lineHeight: 16, ...fonts.medium },
};
