export const feed = { ko: {}, en: {} };
