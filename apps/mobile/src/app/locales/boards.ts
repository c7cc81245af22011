export const boards = { ko: {}, en: {} };
