import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SIDE_MARGIN } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

export type SheetHeaderProps = {
  title: string;
  onClose: () => void;
  /** With it the header reads Cancel and Apply; without it, Close. */
  onApply?: () => void;
  applyDisabled?: boolean;
};

export const SheetHeader = ({ title, onClose, onApply, applyDisabled }: SheetHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const closeLabel = <AppText color="secondaryText">{t(onApply ? 'cancel' : 'close')}</AppText>;

  return (
    <View style={styles.header}>
      <Tappable style={styles.action} onPress={() => onClose()}>
        {closeLabel}
      </Tappable>
      <AppText role="heading" kind="title" style={styles.title}>
        {title}
      </AppText>
      {onApply ? (
        <Tappable style={[styles.action, styles.trailing]} disabled={applyDisabled} onPress={() => onApply()}>
          <AppText weight="semibold" color="accent">
            {t('apply')}
          </AppText>
        </Tappable>
      ) : (
        <View style={styles.action} />
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  action: { minWidth: 92, justifyContent: 'center', paddingHorizontal: SIDE_MARGIN },
  trailing: { alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
}));
