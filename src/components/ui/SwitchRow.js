import { Switch } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow } from './ListRow';

/** A ListRow that ends with the system's switch, labelled by title. */
export function SwitchRow({ isOn, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.decoration, true: colors.primary }}
          thumbColor={colors.onSolid}
        />
      }
    />
  );
}
