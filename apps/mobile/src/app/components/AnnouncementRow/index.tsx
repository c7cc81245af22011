import type { Announcement, Topic } from '@kkachi/api';
import { daysLeft, kstDay } from '@kkachi/rules';
import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { localName } from '../../../entities/localName';
import { isUnread } from '../../../entities/readState';
import { useDateText } from '../../locales/useDateText';
import { useMyDeadline } from '../../queries/useMyDeadline';
import { useAccount } from '../../stores/useAccount';
import { useHasMemo } from '../../stores/useHasMemo';
import { useSaveState } from '../../stores/useSaveState';
import { useToday } from '../../stores/useToday';
import { radius, SIDE_MARGIN } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../AppText';
import { DeadlineBadge, spokenCountdown } from '../DeadlineBadge';
import { Icon } from '../Icon';
import { SaveStar } from '../SaveStar';
import { Tappable } from '../Tappable';
import { AppliedTag } from './AppliedTag';
import { RowThumbnail } from './RowThumbnail';

type Props = {
  announcement: Announcement;
  /** The topics being filtered by. Of a post's several, the row shows one of these. */
  chosenTopics?: Topic[];
  /** Stands in the plain title's place, as with search highlights. */
  title?: ReactNode;
  /** Under the title, as a search snippet is. */
  excerpt?: ReactNode;
  /** Only Calendar tags applied posts, so that other lists stay uncluttered. */
  showApplied?: boolean;
};

/** The one row of every list. It watches its own marks, so a change to one post draws that row alone. */
export const AnnouncementRow = memo(function AnnouncementRow({
  announcement,
  chosenTopics,
  title,
  excerpt,
  showApplied,
}: Props): ReactNode {
  const { id, topics, attachments, posters } = announcement;
  const { t, i18n } = useTranslation(['common', 'saved']);
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const unread = useStore(useAccount().reads.store, (state) => isUnread(state, announcement));
  const deadlineAt = useMyDeadline(announcement);
  const applied = useSaveState(announcement).applied && showApplied;
  const hasMemo = useHasMemo(id);

  const boardName = localName(i18n.language, announcement.boardName, announcement.boardNameEn);
  const postedOn = useDateText().day(kstDay(announcement.postedAt));
  const topic = t(`topic.${topics.find((each) => chosenTopics?.includes(each)) ?? topics[0] ?? 'other'}`);
  const spoken = [
    unread && t('unread'),
    announcement.title,
    boardName,
    postedOn,
    deadlineAt && spokenCountdown(t, daysLeft(deadlineAt, today)),
    applied && t('saved:applied'),
    topic,
    attachments.length > 0 && t('hasAttachment'),
    hasMemo && t('hasMemo'),
  ];

  return (
    <View testID="announcement-row">
      <Tappable
        feedback="shade"
        aria-label={spoken.filter(Boolean).join(', ')}
        style={styles.row}
        onPress={() => navigation.navigate('Detail', { id })}
      >
        <View style={styles.top}>
          <View style={styles.words}>
            <View style={styles.meta}>
              {unread && <View testID="unread-dot" style={styles.dot} />}
              <AppText kind="meta" weight="semibold" color="secondaryText" numberOfLines={1} style={styles.board}>
                {boardName}
              </AppText>
              <AppText kind="meta" color="secondaryText" style={styles.postedOn}>{` · ${postedOn}`}</AppText>
            </View>
            <AppText testID="announcement-title" weight={unread ? 'semibold' : 'regular'} numberOfLines={3}>
              {title ?? announcement.title}
            </AppText>
            {excerpt}
          </View>
          {posters[0] && <RowThumbnail url={posters[0].thumbnailUrl} />}
        </View>
        <View style={styles.tags}>
          {deadlineAt !== null && <DeadlineBadge deadlineAt={deadlineAt} />}
          {applied && <AppliedTag />}
          <AppText kind="badge" color="secondaryText" style={styles.tag}>
            {topic}
          </AppText>
          {attachments.length > 0 && <Icon of={Paperclip} size={14} color="idleIcon" />}
          {hasMemo && <Icon of={PencilLine} size={14} color="idleIcon" />}
        </View>
      </Tappable>
      <View style={styles.star}>
        <SaveStar announcement={announcement} />
      </View>
      <View style={styles.divider} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { gap: 8, paddingHorizontal: SIDE_MARGIN, paddingVertical: 12 },
  top: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: 3 },
  meta: { flexDirection: 'row', alignItems: 'center' },
  dot: { width: 6, height: 6, marginLeft: -12, marginRight: 6, borderRadius: 3, backgroundColor: colors.accent },
  board: { flexShrink: 1 },
  postedOn: { flexShrink: 0 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, paddingRight: 36 },
  tag: {
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.fill,
  },
  star: { position: 'absolute', right: 8, bottom: 2 },
  divider: { height: 1, marginHorizontal: SIDE_MARGIN, backgroundColor: colors.divider },
}));
