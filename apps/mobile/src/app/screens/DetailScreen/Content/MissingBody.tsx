import type { Announcement } from '@kkachi/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Magpie } from '../../../components/Magpie';
import { useOnline } from '../../../stores/useOnline';
import { BodyBones } from '../ArticleSkeleton';

/** Says why there is nothing to read: the text is on its way, or there are only files, or only the original. */
export const MissingBody = ({ announcement }: { announcement: Announcement }): ReactNode => {
  const { t } = useTranslation('detail');
  const online = useOnline();

  if (announcement.bodyPending) {
    return (
      <View role="status" style={styles.pending}>
        <BodyBones />
        <AppText kind="label" color="secondaryText">
          {t(online ? 'bodyPending' : 'bodyPendingOffline')}
        </AppText>
      </View>
    );
  }
  if (announcement.attachments.length > 0) {
    return (
      <AppText kind="label" color="secondaryText">
        {t('onlyFiles')}
      </AppText>
    );
  }
  return (
    <View style={styles.empty}>
      <Magpie size={88} />
      <AppText kind="label" color="secondaryText" style={styles.centred}>
        {t('noContent')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pending: { gap: 14, paddingVertical: 4 },
  empty: { alignItems: 'center', gap: 12, paddingVertical: 32 },
  centred: { textAlign: 'center' },
});
