import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIDE_MARGIN } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type Props = { icon: LucideIcon; children: ReactNode; tinted?: boolean; onPress?: () => void };

/** One slim line under the title bar. */
export const Strip = ({ icon, children, tinted, onPress }: Props): ReactNode => {
  const styles = useStyles();
  const ink = tinted ? 'accent' : 'secondaryText';
  const style = [styles.strip, tinted && styles.tinted];
  const line = (
    <>
      <Icon of={icon} size={15} color={ink} />
      <AppText kind="meta" weight={tinted ? 'semibold' : 'regular'} color={ink} style={styles.words}>
        {children}
      </AppText>
    </>
  );

  return onPress ? (
    <Tappable style={style} onPress={() => onPress()}>
      {line}
      <Icon of={ChevronRight} size={15} color={ink} />
    </Tappable>
  ) : (
    <View accessible role="status" aria-live="polite" style={style}>
      {line}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SIDE_MARGIN,
    paddingVertical: 7,
    backgroundColor: colors.fill,
  },
  tinted: { backgroundColor: colors.accentTint },
  words: { flexShrink: 1 },
}));
