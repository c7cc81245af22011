export const notice = { ko: {}, en: {} };
