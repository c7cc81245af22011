import type { Announcement } from '@kkachi/api';
import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { FootBar } from '../../components/FootBar';
import { Strip } from '../../components/Strip';
import { SIDE_MARGIN } from '../../styles/metrics';
import { AlsoOn } from './AlsoOn';
import { Attachments } from './Attachments';
import { AuthorityLine } from './AuthorityLine';
import { Content } from './Content';
import { DeadlineCard } from './DeadlineCard';
import { Heading } from './Heading';
import { MemoEditor } from './MemoEditor';
import { useKeyboardShown } from './useKeyboardShown';

export const Article = ({ announcement }: { announcement: Announcement }): ReactNode => {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const keyboardShown = useKeyboardShown();
  const scroll = useRef<ScrollView>(null);
  const memoHasFocus = useRef(false);

  // The memo comes last, so the end is where to be when the keyboard takes room or the memo grows.
  const keepMemoInSight = (): void => {
    if (memoHasFocus.current) scroll.current?.scrollToEnd({ animated: false });
  };

  return (
    <>
      {announcement.sourceGone && <Strip icon={Unlink}>{t('sourceGone')}</Strip>}
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.article}
        onLayout={keepMemoInSight}
        onContentSizeChange={keepMemoInSight}
      >
        <Heading announcement={announcement} />
        <DeadlineCard announcement={announcement} />
        <Content announcement={announcement} />
        <Attachments announcement={announcement} />
        <AlsoOn announcement={announcement} />
        <View onFocus={() => (memoHasFocus.current = true)} onBlur={() => (memoHasFocus.current = false)}>
          <MemoEditor announcement={announcement} />
        </View>
        {!keyboardShown && <AuthorityLine />}
      </ScrollView>
      {!keyboardShown && (
        <FootBar>
          <ActionButton
            look="outlined"
            label={t('openOriginal')}
            icon={ArrowUpRight}
            onPress={() => navigation.navigate('Original', { url: announcement.sourceUrl })}
          />
        </FootBar>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  article: { flexGrow: 1, gap: 16, paddingHorizontal: SIDE_MARGIN, paddingVertical: 16 },
});
