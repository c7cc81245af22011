import { type ReactNode, useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_MS, radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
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
  const drop = useSharedValue(height);

  useEffect(() => drop.set(withTiming(open ? 0 : height, { duration: MOTION_MS })), [open, height, drop]);

  const drag = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => drop.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else drop.set(withTiming(0, { duration: MOTION_MS }));
    },
  });
  const fading = useAnimatedStyle(() => ({ opacity: 1 - drop.get() / height }));
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fading]}>
          <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onClose()} />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={[styles.room, { paddingTop: insets.top + 32 }]}>
          <Animated.View style={[styles.panel, sliding]} onAccessibilityEscape={() => onClose()}>
            <GestureDetector gesture={drag}>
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
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
