import { type ReactNode, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { fonts } from '../../styles/metrics';
import { NoticeSheet } from '../NoticeScreen/NoticeSheet';

export const UnofficialNote = (): ReactNode => {
  const { t } = useTranslation('signIn');
  const [open, setOpen] = useState(false);

  return (
    <>
      <Tappable style={styles.note} onPress={() => setOpen(true)}>
        <AppText kind="meta" color="secondaryText" style={styles.words}>
          <Trans
            t={t}
            i18nKey="unofficial"
            components={{ b: <Text style={fonts.bold} />, more: <Text style={styles.more} /> }}
          />
        </AppText>
      </Tappable>
      <NoticeSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
};

const styles = StyleSheet.create({
  note: { paddingVertical: 8 },
  words: { textAlign: 'center' },
  more: { textDecorationLine: 'underline' },
});
