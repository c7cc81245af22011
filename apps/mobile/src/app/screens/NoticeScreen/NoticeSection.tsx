import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';

type Props = {
  name: 'sources' | 'deadlines' | 'stored' | 'neverStored' | 'corrections';
  icon: LucideIcon;
  children?: ReactNode;
};

export const NoticeSection = ({ name, icon, children }: Props): ReactNode => {
  const { t } = useTranslation('notice');
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <View style={styles.emblem}>
          <Icon of={icon} size={18} color="accent" />
        </View>
        <AppText role="heading" weight="semibold" style={styles.words}>
          {t(`${name}.heading`)}
        </AppText>
      </View>
      <View role="list" style={styles.points}>
        {t(`${name}.points`, { returnObjects: true }).map((point) => (
          <View key={point} role="listitem" style={styles.point}>
            <AppText aria-hidden kind="label" color="secondaryText">
              •
            </AppText>
            <AppText kind="label" style={styles.words}>
              {point}
            </AppText>
          </View>
        ))}
      </View>
      {children}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  section: { gap: 12, paddingVertical: 20, borderTopWidth: 1, borderColor: colors.divider },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  emblem: { padding: 7, borderRadius: radius.pill, backgroundColor: colors.accentTint },
  points: { gap: 8 },
  point: { flexDirection: 'row', gap: 8, paddingLeft: 4 },
  words: { flex: 1 },
}));
