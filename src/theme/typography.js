import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

export const TEXT_VARIANTS = {
  display: { fontFamily: 'Inter_700Bold', fontSize: 48, lineHeight: 58, ...TABULAR_DIGITS },
  figure: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, ...TABULAR_DIGITS },
  figureTarget: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  small: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
};
