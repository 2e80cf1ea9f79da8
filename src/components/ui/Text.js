import { Text as NativeText } from 'react-native';

import { useTheme } from '../../theme';
import { TEXT_VARIANTS } from '../../theme/typography';

/** Text that is already large grows less, so that it still fits a narrow phone. */
const MAX_FONT_SCALES = { display: 1, figure: 1.5, title: 1.5 };

/** color names a theme color; accent names an accent, whose text color takes precedence. */
export function Text({ variant = 'body', color = 'text', accent, align, style, ...props }) {
  const { colors, accents } = useTheme();
  const textStyle = { color: accent ? accents[accent].text : colors[color], textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TEXT_VARIANTS[variant], textStyle, style]}
      {...props}
    />
  );
}
