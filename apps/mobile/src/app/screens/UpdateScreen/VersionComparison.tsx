import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { radius } from '../../styles/metrics';
import type { ColorRole } from '../../styles/palette';
import { themedStyles } from '../../styles/theme';

type Props = { appVersion: string; requiredVersion: string };

export const VersionComparison = ({ appVersion, requiredVersion }: Props): ReactNode => {
  const { t } = useTranslation('settings', { keyPrefix: 'update' });
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <LabelledVersion label={t('installedVersion')} version={appVersion} color="text" />
      <Icon of={ArrowRight} size={18} color="idleIcon" />
      <LabelledVersion label={t('requiredVersion')} version={requiredVersion} color="accent" />
    </View>
  );
};

const LabelledVersion = ({
  label,
  version,
  color,
}: {
  label: string;
  version: string;
  color: ColorRole;
}): ReactNode => {
  const styles = useStyles();
  return (
    <View accessible style={styles.column}>
      <AppText kind="meta" color="secondaryText">
        {label}
      </AppText>
      <AppText kind="title" color={color}>
        {version}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  card: {
    width: '100%',
    maxWidth: 280,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: 16,
    paddingHorizontal: 8,
    paddingVertical: 14,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  column: { flexGrow: 1, alignItems: 'center', gap: 2 },
}));
