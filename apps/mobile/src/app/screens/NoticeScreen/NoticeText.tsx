import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Database from 'lucide-react-native/icons/database';
import Mail from 'lucide-react-native/icons/mail';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Magpie } from '../../components/Magpie';
import { SIDE_MARGIN } from '../../styles/metrics';
import { Contact } from './Contact';
import { NoticeSection } from './NoticeSection';

export const NoticeText = (): ReactNode => {
  const { t } = useTranslation('notice');
  return (
    <View style={styles.notice}>
      <View style={styles.opening}>
        <Magpie size={84} />
        <AppText role="heading" kind="headline" style={styles.centred}>
          {t('headline')}
        </AppText>
        <AppText kind="label" color="secondaryText" style={styles.centred}>
          {t('lead')}
        </AppText>
      </View>
      <NoticeSection name="sources" icon={Newspaper} />
      <NoticeSection name="deadlines" icon={CalendarClock} />
      <NoticeSection name="stored" icon={Database}>
        <AppText kind="label" color="secondaryText">
          {t('stored.footnote')}
        </AppText>
      </NoticeSection>
      <NoticeSection name="neverStored" icon={ShieldCheck} />
      <NoticeSection name="corrections" icon={Mail}>
        <Contact />
      </NoticeSection>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SIDE_MARGIN },
  opening: { alignItems: 'center', gap: 10, paddingVertical: 24 },
  centred: { textAlign: 'center' },
});
