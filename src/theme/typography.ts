import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = {
  Nunito_400Regular,
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
};

// Each weight is its own family, because Android drops a custom font when fontWeight is 700 or more.
export const textVariants = {
  display: { fontFamily: 'Nunito_800ExtraBold', fontSize: 40, lineHeight: 46 },
  title: { fontFamily: 'Nunito_800ExtraBold', fontSize: 28, lineHeight: 34 },
  value: { fontFamily: 'Nunito_800ExtraBold', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Nunito_700Bold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Nunito_400Regular', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Nunito_700Bold', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Nunito_600SemiBold', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Nunito_700Bold', fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: 'Nunito_700Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_SOURCES }>;

export type TextVariant = keyof typeof textVariants;
