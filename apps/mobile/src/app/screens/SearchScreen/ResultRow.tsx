import type { Announcement } from '@kkachi/api';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import { highlight, snippetOf } from '../../../entities/highlight';
import { AnnouncementRow } from '../../components/AnnouncementRow';
import { AppText } from '../../components/AppText';
import { fonts } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';

export const ResultRow = memo(function ResultRow({
  announcement,
  terms,
}: {
  announcement: Announcement;
  terms: string[];
}): ReactNode {
  const styles = useStyles();
  const { title, body, posters } = announcement;
  const snippet = snippetOf({ title, body: [body, ...posters.map((poster) => poster.text)].join(' ') }, terms);

  const marked = (text: string): ReactNode =>
    highlight(text, terms).map((segment, index) =>
      segment.matched ? (
        <Text key={index} testID="match" style={styles.match}>
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    );

  return (
    <AnnouncementRow
      announcement={announcement}
      title={marked(title)}
      excerpt={
        snippet !== undefined && (
          <AppText kind="label" color="secondaryText" numberOfLines={2}>
            {marked(snippet)}
          </AppText>
        )
      }
    />
  );
});

const useStyles = themedStyles((colors) => ({
  match: { ...fonts.semibold, color: colors.accent, backgroundColor: colors.accentTint },
}));
