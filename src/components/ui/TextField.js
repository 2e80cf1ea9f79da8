import { useState } from 'react';
import { TextInput } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme';
import { TEXT_VARIANTS } from '../../theme/typography';
import { Field, useFieldStyles } from './Field';

/** Other props go to the TextInput. Inside a Sheet, use SheetTextField. */
export function TextField({
  label,
  detail,
  hint,
  error,
  style,
  multiline = false,
  InputComponent = TextInput,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} detail={detail} hint={hint} error={error} style={style}>
      <InputComponent
        aria-label={label}
        multiline={multiline}
        returnKeyType={multiline ? 'default' : 'done'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          fieldStyles.box,
          styles.input,
          multiline && styles.multiline,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

// A line height misaligns the text of a single-line input on iOS.
const { lineHeight, ...INPUT_FONT } = TEXT_VARIANTS.body;

const useStyles = createThemedStyles(({ colors }) => ({
  input: { ...INPUT_FONT, color: colors.text },
  multiline: { minHeight: 76, maxHeight: 180, lineHeight, textAlignVertical: 'top' },
}));
