export const saved = { ko: {}, en: {} };
