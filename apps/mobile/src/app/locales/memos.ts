export const memos = { ko: {}, en: {} };
