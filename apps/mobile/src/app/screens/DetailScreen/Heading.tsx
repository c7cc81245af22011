import type { Announcement } from '@kkachi/api';
import { kstDay, kstTime } from '@kkachi/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { localName } from '../../../entities/localName';
import { AppText } from '../../components/AppText';
import { useDateText } from '../../locales/useDateText';

export const Heading = ({ announcement }: { announcement: Announcement }): ReactNode => {
  const { title, boardName, boardNameEn, postedAt, postedTimeKnown, edited } = announcement;
  const { t, i18n } = useTranslation('detail');
  const day = useDateText().dayAndWeekday(kstDay(postedAt));

  return (
    <View style={styles.heading}>
      <AppText kind="meta" color="secondaryText">
        <AppText kind="meta" weight="semibold" color="secondaryText">
          {localName(i18n.language, boardName, boardNameEn)}
        </AppText>
        {` · ${day}`}
        {postedTimeKnown && ` ${kstTime(postedAt)}`}
        {edited && ` · ${t('edited')}`}
      </AppText>
      <AppText selectable role="heading" kind="headline">
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({ heading: { gap: 4 } });
