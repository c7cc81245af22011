import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';

export const AuthorityLine = (): ReactNode => {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  return (
    <Tappable style={styles.line} onPress={() => navigation.navigate('Notice')}>
      <AppText kind="meta" color="secondaryText" style={styles.text}>
        {t('authority')}{' '}
        <AppText kind="meta" weight="medium" color="secondaryText" style={styles.more}>
          {t('aboutService')}
        </AppText>
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  line: { justifyContent: 'center', marginTop: 'auto' },
  text: { textAlign: 'center' },
  more: { textDecorationLine: 'underline' },
});
