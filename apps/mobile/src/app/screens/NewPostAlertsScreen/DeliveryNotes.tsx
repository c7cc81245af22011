import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';

const NOTES = [
  { icon: Smartphone, textKey: 'posts.howItArrives' },
  { icon: Moon, textKey: 'posts.quietHours' },
] as const;

export const DeliveryNotes = (): ReactNode => {
  const { t } = useTranslation('alerts');
  return (
    <Card>
      <View style={styles.notes}>
        {NOTES.map(({ icon, textKey }) => (
          <View key={textKey} style={styles.note}>
            <View>
              <Icon of={icon} size={18} color="accent" />
            </View>
            <AppText kind="meta" color="secondaryText" style={styles.text}>
              {t(textKey)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  notes: { gap: 10, paddingHorizontal: 16, paddingVertical: 14 },
  note: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
