import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { useServices } from '../../stores/useServices';
import { textKinds } from '../../styles/metrics';

/** Says why the student is on this screen. Its room is kept, so that nothing moves when it speaks. */
export const StatusLine = ({ failed }: { failed: boolean }): ReactNode => {
  const { t } = useTranslation('signIn');
  const expired = useStore(useServices().session.store, (state) => state.expired);
  const message = failed ? t('failed') : expired && t('expired');

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.room}>
      {message && (
        <AppText
          role="alert"
          kind="label"
          weight="semibold"
          color={failed ? 'destructive' : 'accent'}
          style={styles.line}
        >
          {message}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  room: { minHeight: textKinds.label.lineHeight + 4 },
  line: { textAlign: 'center' },
});
