/** Keeps the year of entry and hides the rest. */
export const maskStudentNumbers = (text: string): string =>
  text.replace(/(?<![\w/=.-])(20[0-3]\d)\d{5}(?![\d원])/g, '$1*****');
