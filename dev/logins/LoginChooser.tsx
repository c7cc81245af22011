import type { Provider } from '@kkachi/api';
import { ActionButton } from '@kkachi/mobile/app/components/ActionButton.tsx';
import { AppText } from '@kkachi/mobile/app/components/AppText.tsx';
import { CardRow } from '@kkachi/mobile/app/components/Card/CardRow.tsx';
import { Card } from '@kkachi/mobile/app/components/Card/index.tsx';
import { settings } from '@kkachi/mobile/app/locales/settings.ts';
import { fonts, radius } from '@kkachi/mobile/app/styles/metrics.ts';
import { themedStyles, useColors } from '@kkachi/mobile/app/styles/theme.ts';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, TextInput, View } from 'react-native';

export type LoginChooserProps = {
  provider: Provider;
  lastName: string | undefined;
  /** Null is a cancel. */
  onChoose: (name: string | null) => void;
  onFail: () => void;
};

const unusedName = (): string => `student-${Math.random().toString(36).slice(2, 8)}`;

export const LoginChooser = ({ provider, lastName, onChoose, onFail }: LoginChooserProps): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  const [typed, setTyped] = useState('');
  const name = typed.trim();

  return (
    <Modal transparent aria-label="Test login" onRequestClose={() => onChoose(null)}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.room}>
          <View style={styles.panel}>
            <View style={styles.heading}>
              <AppText role="heading" kind="title">
                Test login
              </AppText>
              <AppText kind="label" color="secondaryText">
                Stands in for {settings.en.provider[provider]} during development.
              </AppText>
            </View>
            <Card>
              <CardRow label="Returning student" value="follows boards" onPress={() => onChoose('returning')} />
              <CardRow label="New student" value="starts empty" onPress={() => onChoose(unusedName())} />
              {lastName && <CardRow label="Same as last time" value={lastName} onPress={() => onChoose(lastName)} />}
              <View style={styles.form}>
                <TextInput
                  aria-label="Any other name"
                  placeholder="Any other name"
                  placeholderTextColor={colors.secondaryText}
                  autoCapitalize="none"
                  autoCorrect={false}
                  enterKeyHint="go"
                  value={typed}
                  style={styles.input}
                  onChangeText={setTyped}
                  onSubmitEditing={() => name && onChoose(name)}
                />
                <ActionButton label="Continue" disabled={!name} style={styles.submit} onPress={() => onChoose(name)} />
              </View>
            </Card>
            <Card>
              <CardRow kind="destructive" label="Fail" onPress={onFail} />
              <CardRow kind="action" label="Cancel" onPress={() => onChoose(null)} />
            </Card>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  room: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 60 },
  panel: {
    gap: 16,
    padding: 16,
    paddingBottom: 36,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  heading: { gap: 2, paddingTop: 4, paddingHorizontal: 16 },
  form: { flexDirection: 'row', gap: 8, padding: 6 },
  input: { flex: 1, minWidth: 0, paddingHorizontal: 10, fontSize: 16, ...fonts.regular, color: colors.text },
  submit: { minHeight: 44, paddingHorizontal: 14, borderRadius: radius.thumbnail },
}));
