import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text as PlainText, type TextProps, type TextStyle } from 'react-native';

import { fonts } from '../theme/fonts';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/useTheme';

// A phone's text layout does not know this variant, and logs an error for each text that has it.
export const withoutLigatures = Platform.select<TextStyle>({ web: { fontVariant: ['no-contextual'] } });

export const textVariants = StyleSheet.create({
  display: { fontFamily: fonts.strong, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: fonts.regular, fontSize: 10, lineHeight: 14 },
  value: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16, ...withoutLigatures },
});

interface Props extends TextProps {
  variant?: keyof typeof textVariants;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactNode {
  const color = useTheme()[tone];
  // Rows have a fixed height, which is what lets a list hold a million of them.
  return (
    <PlainText
      maxFontSizeMultiplier={1.3}
      lineBreakStrategyIOS="hangul-word"
      style={[textVariants[variant], { color }, style]}
      {...rest}
    />
  );
}
