import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { fonts, textKinds } from '../styles/metrics';
import type { ColorRole } from '../styles/palette';
import { themedStyles } from '../styles/theme';

type Props = TextProps & { kind?: keyof typeof textKinds; weight?: keyof typeof fonts; color?: ColorRole };

export const AppText = ({ kind = 'row', weight, color = 'text', style, ...props }: Props): ReactNode => {
  const inks = useInks();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[kinds[kind], weight && weights[weight], inks[color], style]}
    />
  );
};

const kinds = StyleSheet.create(textKinds);
const weights = StyleSheet.create(fonts);
const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
