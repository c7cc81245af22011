import { type Keyword, KEYWORD_SCOPES, MAX_KEYWORDS } from '@kkachi/api';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../stores/useAccount';
import { ChoiceRow } from '../SettingsScreen/ChoiceRow';
import { KeywordForm } from './KeywordForm';

export const Keywords = ({ keywords }: { keywords: Keyword[] }): ReactNode => {
  const { t } = useTranslation('alerts');
  return (
    <Card heading={t('keywords.heading', { count: keywords.length, max: MAX_KEYWORDS })} footnote={t('keywords.hint')}>
      <KeywordForm keywords={keywords} />
      {keywords.map((keyword) => <KeywordRow key={keyword.id} keyword={keyword} />).reverse()}
    </Card>
  );
};

const KeywordRow = ({ keyword }: { keyword: Keyword }): ReactNode => {
  const { t } = useTranslation('alerts');
  const { alerts, toasts } = useAccount();
  const choose = (choice: Keyword | null): void => alerts.watches.keywords.choose(keyword.id, choice);

  const remove = (): void => {
    choose(null);
    toasts.show({
      message: t('keywords.removed', { keyword: keyword.text }),
      action: { label: t('keywords.undo'), onPress: () => choose(keyword) },
    });
  };

  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <ChoiceRow
          title={keyword.text}
          choices={KEYWORD_SCOPES}
          chosen={keyword.scope}
          labelOf={(scope) => t(`keywords.scope.${scope}`)}
          onChoose={(scope) => choose({ ...keyword, scope })}
        />
      </View>
      <IconButton
        icon={X}
        size={18}
        color="secondaryText"
        label={t('keywords.remove', { keyword: keyword.text })}
        onPress={remove}
      />
    </View>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', paddingRight: 11 }, choice: { flex: 1 } });
