import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_ACCENTS, DARK_COLORS, LIGHT_ACCENTS, LIGHT_COLORS } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 };
export const TOUCH_TARGET = 44;
export const SHADOWS = {
  card: '0 1px 2px rgba(15, 23, 42, 0.05)',
  floating: '0 6px 16px rgba(37, 99, 235, 0.3)',
};

const THEMES = {
  light: { isDark: false, colors: LIGHT_COLORS, accents: LIGHT_ACCENTS },
  dark: { isDark: true, colors: DARK_COLORS, accents: DARK_ACCENTS },
};

const SUBJECT_ACCENT_NAMES = ['blue', 'violet', 'indigo', 'teal', 'amber', 'pink', 'sky', 'green'];
const STUDENT_ACCENT_NAMES = ['indigo', 'teal', 'amber', 'pink', 'sky', 'violet', 'green', 'blue'];

export function getSubjectAccentName({ accentIndex }) {
  return SUBJECT_ACCENT_NAMES[accentIndex % SUBJECT_ACCENT_NAMES.length];
}

export function getStudentAccentName({ accentIndex }) {
  return STUDENT_ACCENT_NAMES[accentIndex % STUDENT_ACCENT_NAMES.length];
}

/** Returns { isDark, colors, accents } for the phone's appearance setting. */
export function useTheme() {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Returns a hook that gives the style sheet that buildStyles(theme) defines for the current theme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(THEMES.light));
  const darkStyles = StyleSheet.create(buildStyles(THEMES.dark));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
