import { type Topic, TOPICS } from '@kkachi/api';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIDE_MARGIN } from '../../styles/metrics';
import { Chip } from '../Chip';
import { TopicSheet } from './TopicSheet';

type Props = { topics: Topic[]; onChange: (topics: Topic[]) => void };

/** A chip picks one topic in a tap, and the sheet picks several. */
export const TopicChips = ({ topics, onChange }: Props): ReactNode => {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const toggle = (topic: Topic): void =>
    onChange(topics.includes(topic) ? topics.filter((each) => each !== topic) : [topic]);

  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        <Chip
          role="button"
          aria-label={t('topic.choose')}
          icon={SlidersHorizontal}
          // The chosen chips may be out of sight, so this one counts them.
          label={topics.length > 0 ? String(topics.length) : undefined}
          on={topics.length > 0}
          onPress={() => setChoosing(true)}
        />
        <Chip label={t('topic.all')} on={topics.length === 0} onPress={() => onChange([])} />
        {TOPICS.map((topic) => (
          <Chip key={topic} label={t(`topic.${topic}`)} on={topics.includes(topic)} onPress={() => toggle(topic)} />
        ))}
      </ScrollView>
      <TopicSheet open={choosing} topics={topics} onChange={onChange} onClose={() => setChoosing(false)} />
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: SIDE_MARGIN, paddingTop: 6, paddingBottom: 2 },
});
