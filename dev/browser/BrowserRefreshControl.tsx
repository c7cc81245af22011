import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps, View } from 'react-native';

const TRIGGER = 56;
const RESISTANCE = 0.5;
const SLOP = 8;

/** Pull to refresh, by finger or mouse. react-native-web wraps the list in this, and its own version does nothing. */
export const BrowserRefreshControl = ({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps): ReactNode => {
  const holder = useRef<HTMLDivElement>(null);
  const [pulled, setPulled] = useState(0);
  const refresh = useEffectEvent(() => onRefresh?.());

  useEffect(() => {
    const list = holder.current?.firstElementChild as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false, capture: true };
    let startY: number | undefined;
    let distance = 0;

    const yOf = (event: TouchEvent | MouseEvent): number =>
      'touches' in event ? (event.touches[0]?.clientY ?? 0) : event.clientY;
    const begin = (event: TouchEvent | MouseEvent): void => {
      distance = 0;
      startY = list.scrollTop <= 0 ? yOf(event) : undefined;
    };
    const move = (event: TouchEvent | MouseEvent): void => {
      if (startY === undefined) return;
      distance = list.scrollTop > 0 ? 0 : Math.max(0, yOf(event) - startY - SLOP) * RESISTANCE;
      if (distance > 0 && event.cancelable) event.preventDefault();
      setPulled(Math.min(distance, 2 * TRIGGER));
    };
    const release = (): void => {
      if (startY !== undefined && distance >= TRIGGER) refresh();
      startY = undefined;
      setPulled(0);
    };

    list.addEventListener('touchstart', begin, options);
    list.addEventListener('mousedown', begin, options);
    list.addEventListener('touchmove', move, options);
    window.addEventListener('mousemove', move, options);
    for (const type of ['touchend', 'touchcancel', 'mouseup']) window.addEventListener(type, release, options);
    // A mouse drag ends in a click on the row that it started on, and selects text on the way.
    list.addEventListener('click', (event) => distance > 0 && event.detail > 0 && event.stopPropagation(), options);
    list.addEventListener('selectstart', (event) => event.preventDefault(), options);
    return () => listening.abort();
  }, []);

  const gap = pulled || (refreshing ? TRIGGER : 0);
  return (
    <View style={[style, { overflow: 'hidden' }]}>
      {gap > 0 && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={tintColor}
          style={{ position: 'absolute', alignSelf: 'center', height: gap, opacity: gap / TRIGGER }}
        />
      )}
      <div
        ref={holder}
        style={{
          display: 'flex',
          flex: 1,
          minHeight: 0,
          transform: `translateY(${gap}px)`,
          transition: pulled ? 'none' : 'transform 200ms',
        }}
      >
        {children}
      </div>
    </View>
  );
};
