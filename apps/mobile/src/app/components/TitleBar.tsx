import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOUCH_TARGET } from '../styles/metrics';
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

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.side}>
        {onBack && <IconButton icon={ChevronLeft} size={24} label={t('back')} onPress={() => onBack()} />}
        {leading}
      </View>
      <View style={styles.middle}>
        {typeof title === 'string' ? (
          <AppText role="heading" kind="title" numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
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
  middle: { flexShrink: 1 },
}));
