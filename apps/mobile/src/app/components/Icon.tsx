import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import type { ColorRole } from '../styles/palette';
import { useColors } from '../styles/theme';

type Props = { of: LucideIcon; size?: number; color?: ColorRole; filled?: boolean };

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ of: Glyph, size = 22, color = 'text', filled }: Props): ReactNode {
  const ink = useColors()[color];
  return <Glyph aria-hidden size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={size < 18 ? 2 : 1.75} />;
});
