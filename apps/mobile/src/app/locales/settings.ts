export const settings = { ko: {}, en: {} };
