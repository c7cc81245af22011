import { type Keyword, keywordChoiceSchema, keywordTerms, MAX_KEYWORDS } from '@kkachi/api';
import { QUERY_MAX_LENGTH } from '@kkachi/rules';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Tappable } from '../../components/Tappable';
import { UnderlinedField } from '../../components/UnderlinedField';
import { useAccount } from '../../stores/useAccount';
import { useMissingPermission } from '../../stores/useMissingPermission';

// Not translated, because they are matched against Korean notices.
const SUGGESTIONS = ['장학금', '인턴', '교환학생'];

type KeywordError = 'invalid' | 'repeated' | 'full' | 'failed';

const validateKeyword = (text: string, keywords: Keyword[]): KeywordError | undefined => {
  if (!keywordChoiceSchema.safeParse({ text }).success) return 'invalid';
  if (keywords.some((keyword) => keywordTerms(keyword.text).join() === keywordTerms(text).join())) return 'repeated';
  return keywords.length >= MAX_KEYWORDS ? 'full' : undefined;
};

const listSuggestions = (keywords: Keyword[]): string[] =>
  keywords.length < SUGGESTIONS.length ? SUGGESTIONS.filter((text) => !validateKeyword(text, keywords)) : [];

export const KeywordForm = ({ keywords }: { keywords: Keyword[] }): ReactNode => {
  const { t } = useTranslation('alerts');
  const { watches, permission } = useAccount().alerts;
  const missingPermission = useMissingPermission('posts');
  const [inputText, setInputText] = useState('');
  const [error, setError] = useState<KeywordError>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const suggestions = listSuggestions(keywords);

  const handleChangeText = (text: string): void => {
    setInputText(text);
    setError(undefined);
  };

  const addKeyword = async (text: string): Promise<void> => {
    const validationError = validateKeyword(text, keywords);
    setError(validationError);
    if (validationError) return;
    setIsSubmitting(true);
    const [result] = await Promise.allSettled([watches.addKeyword({ text, scope: 'subscribed' })]);
    setIsSubmitting(false);
    if (result.status === 'rejected') return setError('failed');
    setInputText((currentText) => (currentText === text ? '' : currentText));
    if (missingPermission === 'undecided') await permission.seek('posts');
  };

  return (
    <View style={styles.form}>
      <View style={styles.inputRow}>
        <View style={styles.field}>
          <UnderlinedField
            label={t('keywords.field')}
            value={inputText}
            maxLength={QUERY_MAX_LENGTH}
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={handleChangeText}
            onSubmitEditing={() => void addKeyword(inputText)}
          />
        </View>
        <Tappable
          aria-busy={isSubmitting}
          disabled={isSubmitting || inputText.trim() === ''}
          style={styles.addButton}
          onPress={() => void addKeyword(inputText)}
        >
          <AppText weight="semibold" color="accent">
            {t('keywords.add')}
          </AppText>
        </Tappable>
      </View>
      {error && (
        <AppText role="alert" aria-live="polite" kind="meta" color="destructive">
          {t(`keywords.problem.${error}`, { max: MAX_KEYWORDS })}
        </AppText>
      )}
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((text) => (
            <Chip
              key={text}
              role="button"
              aria-label={t('keywords.addSuggestion', { keyword: text })}
              label={text}
              icon={Plus}
              on={false}
              onPress={() => void addKeyword(text)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: 8, paddingLeft: 16, paddingRight: 11, paddingTop: 6, paddingBottom: 10 },
  inputRow: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
  addButton: { alignItems: 'center', justifyContent: 'center' },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 4 },
});
