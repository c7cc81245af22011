import type { Poster } from '@kkachi/api';
import { useTranslation } from 'react-i18next';

/** What a screen reader says for each poster: which one it is, and then the text that was read from it. */
export const usePosterLabel = (posters: Poster[]): ((index: number) => string) => {
  const { t } = useTranslation('posters');
  return (index) => {
    const name = posters.length > 1 ? t('posterOf', { number: index + 1, total: posters.length }) : t('poster');
    const text = posters[index]?.text;
    return text ? `${name}. ${text}` : name;
  };
};
