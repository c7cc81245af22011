import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { textKinds, TOUCH_TARGET } from '../styles/metrics';
import { themedStyles, useColors } from '../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  /** Also the placeholder, unless one is given. */
  label: string;
  icon?: LucideIcon;
  value: string;
  onChangeText: (text: string) => void;
};

export const UnderlinedField = ({ label, icon, ...props }: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const disabled = props.editable === false;

  const clear = (): void => {
    props.onChangeText('');
    input.current?.focus();
  };

  return (
    <View style={[styles.field, focused && styles.focused]}>
      {icon && <Icon of={icon} size={20} color={focused ? 'text' : 'idleIcon'} />}
      <TextInput
        ref={input}
        aria-label={label}
        aria-disabled={disabled}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
        style={styles.input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {props.value !== '' && !disabled && (
        <IconButton
          icon={CircleX}
          size={18}
          color="idleIcon"
          label={t('clearText')}
          style={styles.clear}
          onPress={clear}
        />
      )}
    </View>
  );
};

const { fontSize, fontFamily } = textKinds.row;

const useStyles = themedStyles((colors) => ({
  field: { flexDirection: 'row', alignItems: 'center', gap: 8, borderBottomWidth: 1, borderColor: colors.divider },
  focused: { borderColor: colors.accent },
  // The underline shows focus. A line height would push one line of text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize,
    fontFamily,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { marginRight: -12 },
}));
