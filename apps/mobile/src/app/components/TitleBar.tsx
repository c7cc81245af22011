import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, TOUCH_TARGET } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  /** Text, or a control that stands in the title's place. */
  title?: ReactNode;
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The top of a screen. It keeps clear of the status bar by itself. */
export const TitleBar = ({ title, onBack, leading, trailing }: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Yoga has no min-content width, so `trailing` is measured to keep a long title from overlapping it.
  const [trailingWidth, setTrailingWidth] = useState(0);

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.side}>
        {onBack && <IconButton icon={ChevronLeft} size={24} label={t('back')} onPress={() => onBack()} />}
        {leading}
      </View>
      <View style={styles.middle}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            kind="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={[styles.side, styles.trailing, { minWidth: Math.max(TOUCH_TARGET, trailingWidth) }]}>
        <View style={styles.actions} onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}>
          {trailing}
        </View>
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: TOUCH_TARGET,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trailing: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  middle: { flexShrink: 1, marginHorizontal: 4 },
  title: { textAlign: 'center' },
}));
