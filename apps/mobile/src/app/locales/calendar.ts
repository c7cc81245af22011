export const calendar = { ko: {}, en: {} };
