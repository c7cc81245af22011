import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { useServices } from '../../stores/useServices';
import { textKinds } from '../../styles/metrics';

/** A sign-in error, or why the last session ended. Its height is reserved, so that a message shifts no layout. */
export const StatusLine = ({ failed }: { failed: boolean }): ReactNode => {
  const { t } = useTranslation(['signIn', 'settings']);
  const { expired, deleted } = useStore(useServices().session.store);
  const message = (failed && t('failed')) || (expired && t('expired')) || (deleted && t('settings:deletion.done'));

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.container}>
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
  container: { minHeight: textKinds.label.lineHeight + 4 },
  line: { textAlign: 'center' },
});
