import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

export const useColors = (): Colors => palette[useScheme()];

/** Builds a style sheet for each scheme once, and answers with the hook that picks between them. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): (() => Styles) => {
  const sheets = { light: StyleSheet.create(build(palette.light)), dark: StyleSheet.create(build(palette.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
};
