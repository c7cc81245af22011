import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE, SIDE_MARGIN } from '../../styles/metrics';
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

  return (
    <View style={styles.header}>
      <Tappable style={[styles.action, styles.leading]} onPress={() => onClose()}>
        <AppText color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(onApply ? 'cancel' : 'close')}
        </AppText>
      </Tappable>
      <AppText role="heading" kind="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
        {title}
      </AppText>
      {onApply ? (
        <Tappable style={[styles.action, styles.trailing]} disabled={applyDisabled} onPress={() => onApply()}>
          <AppText weight="semibold" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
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
  action: { minWidth: 76, justifyContent: 'center' },
  leading: { paddingLeft: SIDE_MARGIN },
  trailing: { alignItems: 'flex-end', paddingRight: SIDE_MARGIN },
  title: { flex: 1, minWidth: 0, marginHorizontal: 4, textAlign: 'center' },
}));
