import { MEMO_MAX_LENGTH } from '@kkachi/rules';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { countRemainingCharacters, type MemoStatus } from '../../../../entities/memoState';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { radius, textKinds, TOUCH_TARGET } from '../../../styles/metrics';
import type { ColorRole } from '../../../styles/palette';
import { themedStyles, useColors } from '../../../styles/theme';

const COUNTDOWN_THRESHOLD = 200;
// Text over the memo limit is kept, not truncated. This cap only stops a paste too large for the device's storage.
const INPUT_MAX_LENGTH = 25 * MEMO_MAX_LENGTH;
// Longer text scrolls inside the input, so that the whole card fits above the keyboard on a small phone.
const MAX_HEIGHT_RATIO = 0.25;

const STATUS_COLORS: Record<MemoStatus, ColorRole> = {
  saving: 'secondaryText',
  saved: 'accent',
  waitingToSync: 'secondaryText',
  tooLong: 'secondaryText',
  notStored: 'text',
};

type Props = {
  text: string;
  status: MemoStatus | null;
  editable: boolean;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

export const MemoField = ({ text, status, editable, onChangeText, onBlur }: Props): ReactNode => {
  const { t } = useTranslation('memos');
  const styles = useStyles();
  const colors = useColors();
  const { height: windowHeight } = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  const remainingCount = countRemainingCharacters(text);

  const handleBlur = (): void => {
    setFocused(false);
    onBlur();
  };

  return (
    <View style={[styles.card, focused && styles.focused, remainingCount < 0 && styles.invalid]}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Icon of={Lock} size={14} color="accent" />
          <AppText role="heading" kind="meta" weight="semibold" color="accent">
            {t('title')}
          </AppText>
        </View>
        <AppText testID="memo-status" aria-live="polite" kind="meta" color={status ? STATUS_COLORS[status] : undefined}>
          {status && t(`status.${status}`)}
        </AppText>
      </View>
      <TextInput
        multiline
        aria-label={t('title')}
        placeholder={t('placeholder')}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        lineBreakStrategyIOS="hangul-word"
        maxLength={INPUT_MAX_LENGTH}
        readOnly={!editable}
        value={text}
        style={[styles.input, { maxHeight: windowHeight * MAX_HEIGHT_RATIO }]}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={handleBlur}
      />
      {remainingCount >= 0 && remainingCount <= COUNTDOWN_THRESHOLD && (
        <AppText kind="meta" color="secondaryText" style={[styles.footnote, styles.countdown]}>
          {t('remaining', { count: remainingCount })}
        </AppText>
      )}
      {(remainingCount < 0 || status === 'notStored') && (
        <AppText aria-live="polite" kind="meta" weight="semibold" style={styles.footnote}>
          {remainingCount < 0 ? t('overLimit', { count: -remainingCount }) : t('storageFailed')}
        </AppText>
      )}
    </View>
  );
};

const CARD_PADDING = 14;

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.destructive },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 12,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The card's border shows focus, so the input draws no outline.
  input: {
    ...textKinds.row,
    minHeight: TOUCH_TARGET,
    marginTop: 6,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 4,
    paddingBottom: 14,
    color: colors.text,
    verticalAlign: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  footnote: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  countdown: { textAlign: 'right' },
}));
