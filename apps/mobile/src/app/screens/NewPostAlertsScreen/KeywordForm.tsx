import { type Keyword, keywordChoiceSchema, keywordTerms, MAX_KEYWORDS } from '@kkachi/api';
import { QUERY_MAX_LENGTH } from '@kkachi/rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { UnderlinedField } from '../../components/UnderlinedField';
import { useAccount } from '../../stores/useAccount';
import { useMissingPermission } from '../../stores/useMissingPermission';

type Problem = 'invalid' | 'repeated' | 'full' | 'failed';

const problemWith = (text: string, keywords: Keyword[]): Problem | undefined => {
  if (!keywordChoiceSchema.safeParse({ text }).success) return 'invalid';
  if (keywords.some((keyword) => keywordTerms(keyword.text).join() === keywordTerms(text).join())) return 'repeated';
  return keywords.length >= MAX_KEYWORDS ? 'full' : undefined;
};

export const KeywordForm = ({ keywords }: { keywords: Keyword[] }): ReactNode => {
  const { t } = useTranslation('alerts');
  const { watches, permission } = useAccount().alerts;
  const missing = useMissingPermission('posts');
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<Problem>();
  const [busy, setBusy] = useState(false);

  const type = (typed: string): void => {
    setText(typed);
    setProblem(undefined);
  };

  const add = async (): Promise<void> => {
    const found = problemWith(text, keywords);
    setProblem(found);
    if (found) return;
    setBusy(true);
    const [outcome] = await Promise.allSettled([watches.addKeyword({ text, scope: 'subscribed' })]);
    setBusy(false);
    if (outcome.status === 'rejected') return setProblem('failed');
    setText((typed) => (typed === text ? '' : typed));
    if (missing === 'undecided') await permission.seek('posts');
  };

  return (
    <View style={styles.form}>
      <View style={styles.line}>
        <View style={styles.field}>
          <UnderlinedField
            label={t('keywords.field')}
            placeholder={t('keywords.example')}
            value={text}
            maxLength={QUERY_MAX_LENGTH}
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={type}
            onSubmitEditing={() => void add()}
          />
        </View>
        <Tappable aria-busy={busy} disabled={busy || text.trim() === ''} style={styles.add} onPress={() => void add()}>
          <AppText weight="semibold" color="accent">
            {t('keywords.add')}
          </AppText>
        </Tappable>
      </View>
      {problem && (
        <AppText role="alert" aria-live="polite" kind="meta" color="destructive">
          {t(`keywords.problem.${problem}`, { max: MAX_KEYWORDS })}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: 6, paddingLeft: 16, paddingRight: 11, paddingTop: 6, paddingBottom: 12 },
  line: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
  add: { alignItems: 'center', justifyContent: 'center' },
});
