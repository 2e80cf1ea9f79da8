import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field that opens a picker. */
export function SelectField({ label, value, placeholder, icon, hint, error, style, onPress }) {
  const fieldStyles = useFieldStyles();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}, ${value ?? placeholder}`}
        onPress={onPress}
        style={[fieldStyles.box, styles.row, error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="text" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { flex: 1 },
});
