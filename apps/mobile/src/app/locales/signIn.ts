export const signIn = { ko: {}, en: {} };
