export const closingSoon = { ko: {}, en: {} };
