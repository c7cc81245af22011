import type { Announcement } from '@kkachi/api';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { useOpenOutside } from '../../../stores/useOpenOutside';
import { radius } from '../../../styles/metrics';
import { themedStyles } from '../../../styles/theme';
import { fileKindOf } from './fileKinds';

/** A file that needs its site's cookie or Referer leads to the original in the browser, which sends both. */
export const Attachments = ({
  announcement: { attachments, sourceUrl },
}: {
  announcement: Announcement;
}): ReactNode => {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const openOutside = useOpenOutside();
  if (attachments.length === 0) return null;

  return (
    <View role="group" aria-label={t('attachments')} style={styles.list}>
      {attachments.map(({ name, url, needsOriginal }, index) => {
        const { kind, icon } = fileKindOf(name);
        return (
          <Tappable
            key={index}
            feedback="shade"
            style={[styles.row, index > 0 && styles.divided]}
            onPress={() => openOutside(needsOriginal ? sourceUrl : url)}
          >
            <Icon of={icon} size={20} />
            <View style={styles.words}>
              <AppText kind="label" weight="medium">
                {name}
              </AppText>
              <AppText kind="meta" color="secondaryText">
                {t(`fileKind.${kind}`)}
                {needsOriginal && ` · ${t('fromOriginal')}`}
              </AppText>
            </View>
            <Icon of={needsOriginal ? ArrowUpRight : Download} size={18} color="secondaryText" />
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  list: { overflow: 'hidden', borderRadius: radius.card, borderWidth: 1, borderColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  words: { flex: 1 },
}));
