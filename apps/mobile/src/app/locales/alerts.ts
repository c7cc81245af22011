export const alerts = { ko: {}, en: {} };
