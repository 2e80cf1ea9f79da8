import { StyleSheet } from 'react-native';

import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';

/** An avatar pill; role is "radio" or "checkbox". */
export function StudentChip({ student, role, isSelected, onPress }) {
  return (
    <Chip
      role={role}
      label={student.name}
      leading={<Avatar student={student} />}
      trailingIcon={role === 'checkbox' && isSelected ? 'checkmark' : undefined}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 280 },
});
