import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export const AppliedTag = (): ReactNode => {
  const { t } = useTranslation('saved');
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Icon of={Check} size={13} color="accent" />
      <AppText kind="badge" weight="semibold" color="accent">
        {t('applied')}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 4,
    paddingRight: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.badge,
    borderColor: colors.accent,
  },
}));
