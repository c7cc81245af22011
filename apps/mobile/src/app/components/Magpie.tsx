import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const INK = '#1F2A33';
const WHITE = '#FFFFFF';

/** The mascot, bringing a notice. It is a picture, so it keeps its colours in both themes. */
export const Magpie = ({ size }: { size: number }): ReactNode => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
    <Circle cx={100} cy={100} r={96} fill="#CDEEEB" />
    <Path d="M72 124 20 70c-5-6 2-14 9-10l62 42z" fill="#007C78" />
    <Path d="M78 112 36 52c-4-7 5-13 10-7l50 56z" fill={INK} />
    <Path d="M100 146v20m-7 0h15m12-22v22m-7 0h15" fill="none" stroke={INK} strokeWidth={4} strokeLinecap="round" />
    <Path d="M96 72a27 27 0 0 1 54 2c0 12 3 20 3 32 0 28-19 46-45 46-24 0-40-14-46-40 20-4 34-16 34-40z" fill={INK} />
    <Path d="M148 108c0 24-17 40-40 40-14 0-25-5-32-15 16-2 30-10 38-24 10-6 23-6 34-1z" fill={WHITE} />
    <Path d="M56 116c16-4 28-12 38-22 12-3 24 4 22 17-3 16-22 26-40 20-9-3-16-8-20-15z" fill="#00A39D" />
    <Path d="M80 106c5-3 10-7 14-12 10-3 20 2 22 11-10 6-24 6-36 1z" fill={WHITE} />
    <G transform="rotate(14 166 92)" strokeWidth={2.4} strokeLinecap="round">
      <Rect x={153} y={76} width={26} height={32} rx={3} fill={WHITE} />
      <Path d="M159 88h14m-14 6h14" stroke="#9AA3AB" />
      <Path d="M159 100h8" stroke="#D42A3F" />
    </G>
    <Path d="m147 67 24 10-24 7z" fill="#55616C" />
    <Circle cx={132} cy={69} r={6} fill={WHITE} />
    <Circle cx={133.5} cy={69.5} r={3.2} fill={INK} />
  </Svg>
);
