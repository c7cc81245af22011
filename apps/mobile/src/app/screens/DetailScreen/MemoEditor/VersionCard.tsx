import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Tappable } from '../../../components/Tappable';
import { radius } from '../../../styles/metrics';
import { themedStyles } from '../../../styles/theme';

type Props = { title: string; text: string; applyLabel: string; onApply: () => void; onDiscard?: () => void };

/** A version of the memo other than the one in the field. Its text is selectable, for merging the two by hand. */
export const VersionCard = ({ title, text, applyLabel, onApply, onDiscard }: Props): ReactNode => {
  const { t } = useTranslation('memos');
  const styles = useStyles();

  return (
    <View role="group" aria-label={title} style={styles.card}>
      <AppText kind="meta" weight="semibold" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {text.trim() === '' ? (
        <AppText color="secondaryText">{t('deletion')}</AppText>
      ) : (
        <AppText selectable>{text}</AppText>
      )}
      <View style={styles.actions}>
        {onDiscard && (
          <Tappable style={styles.action} onPress={onDiscard}>
            <AppText kind="label" weight="medium" color="secondaryText">
              {t('conflict.discard')}
            </AppText>
          </Tappable>
        )}
        <Tappable style={styles.action} onPress={onApply}>
          <AppText kind="label" weight="semibold" color="accent">
            {applyLabel}
          </AppText>
        </Tappable>
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: 14,
    paddingTop: 12,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  title: { marginBottom: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 20 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
