/** A board's or a parent's name in the app's language. Korean stands in where there is no English one. */
export const localName = (language: string, name: string, nameEn: string | null): string =>
  language === 'ko' ? name : (nameEn ?? name);
