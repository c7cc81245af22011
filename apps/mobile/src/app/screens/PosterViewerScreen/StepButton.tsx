import { type ComponentProps, type ReactNode, useLayoutEffect, useRef } from 'react';

import { IconButton } from '../../components/IconButton';

type Props = ComponentProps<typeof IconButton> & {
  /** Called when the button is disabled while it has keyboard focus, since it then stops delivering key events. */
  onFocusLost: () => void;
};

/** A page or zoom button, which is disabled at the end of its range. */
export const StepButton = ({ onFocusLost, ...props }: Props): ReactNode => {
  const hasFocus = useRef(false);

  useLayoutEffect(() => {
    if (!props.disabled || !hasFocus.current) return;
    hasFocus.current = false;
    onFocusLost();
  }, [props.disabled, onFocusLost]);

  return (
    <IconButton
      color="onViewer"
      size={20}
      onFocus={() => (hasFocus.current = true)}
      onBlur={() => (hasFocus.current = false)}
      {...props}
    />
  );
};
