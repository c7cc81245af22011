export const detail = { ko: {}, en: {} };
