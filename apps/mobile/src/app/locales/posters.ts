export const posters = { ko: {}, en: {} };
