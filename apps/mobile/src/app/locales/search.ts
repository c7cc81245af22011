export const search = { ko: {}, en: {} };
