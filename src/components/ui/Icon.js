import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../theme';

export const ICON_FONT_ASSETS = Ionicons.font;

/** A decorative icon. color names a theme color; accent names an accent and takes precedence. */
export function Icon({ name, size = 20, color = 'textSecondary', accent, style }) {
  const { colors, accents } = useTheme();
  const iconColor = accent ? accents[accent].mark : colors[color];
  return <Ionicons aria-hidden name={name} size={size} color={iconColor} style={style} />;
}
