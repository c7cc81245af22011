import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_MS, radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppModal } from '../AppModal';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

const DISMISS_DISTANCE = 80;

type Props = SheetHeaderProps & { open: boolean; children: ReactNode };

/** Slides up over the screen. Its content scrolls, and is mounted only while it shows. */
export const Sheet = (props: Props): ReactNode => {
  const [mounted, setMounted] = useState(props.open);
  if (props.open && !mounted) setMounted(true);

  useEffect(() => {
    if (props.open) return;
    const timer = setTimeout(() => setMounted(false), MOTION_MS);
    return () => clearTimeout(timer);
  }, [props.open]);

  return mounted && <SlidingPanel {...props} />;
};

const SlidingPanel = ({ open, children, ...header }: Props): ReactNode => {
  const { onClose, title } = header;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offsetY = useSharedValue(height);

  useEffect(() => offsetY.set(withTiming(open ? 0 : height, { duration: MOTION_MS })), [open, height, offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, { duration: MOTION_MS }));
    },
  });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / height }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <AppModal open label={title} onRequestClose={onClose}>
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
          <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onClose()} />
        </Animated.View>
        <View style={[styles.container, { paddingTop: insets.top + 32 }]}>
          <Animated.View style={[styles.panel, panelStyle]} onAccessibilityEscape={() => onClose()}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <SheetHeader {...header} />
              </View>
            </GestureDetector>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: insets.bottom + 12 }}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </View>
      </GestureHandlerRootView>
    </AppModal>
  );
};

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
