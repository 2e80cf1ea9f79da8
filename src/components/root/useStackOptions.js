import { useTheme } from '../../theme';

/** Every screen is a card with its own header, as a native modal would sit above the lock. */
export function useStackOptions() {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.page } };
}
