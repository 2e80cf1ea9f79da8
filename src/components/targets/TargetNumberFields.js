import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { hasTargetNumber } from '../../domain/targets';
import { ListCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Footnote } from '../ui/Footnote';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';

const FIELDS = [
  { name: 'days', label: 'School days', keyboardType: 'number-pad' },
  { name: 'hours', label: 'Hours', keyboardType: 'decimal-pad' },
];

/** Converts stored numbers or nulls to the values of the fields. */
export function toNumberValues({ days, hours }) {
  return { days: String(days ?? ''), hours: String(hours ?? '') };
}

/**
 * Edits the form's optional days and hours. defaultNumbers apply where a field is blank; when it
 * has a number, the fields are behind a switch labelled switchLabel.
 */
export function TargetNumberFields({ form, defaultNumbers, switchLabel, defaultHint }) {
  const [isSwitchOn, setIsSwitchOn] = useState(false);
  const hasDefault = hasTargetNumber(defaultNumbers);
  const isOverridden = isSwitchOn || form.values.days !== '' || form.values.hours !== '';

  function toggleOverride(isOn) {
    setIsSwitchOn(isOn);
    if (!isOn) form.changeValues({ days: '', hours: '' });
  }

  // Editing sets the switch, so the fields stay when the parent erases both.
  function changeField(name, text) {
    setIsSwitchOn(true);
    form.changeValues({ [name]: text });
  }

  return (
    <Column onLayout={form.trackFields(['days', 'hours'])}>
      {hasDefault && (
        <ListCard>
          <SwitchRow title={switchLabel} isOn={isOverridden} onChange={toggleOverride} />
        </ListCard>
      )}
      {(isOverridden || !hasDefault) && (
        <Column gap="sm">
          <Row gap="md" style={styles.row}>
            {FIELDS.map(({ name, ...fieldProps }) => (
              <TextField
                key={name}
                {...fieldProps}
                placeholder={String(defaultNumbers[name] ?? 'Optional')}
                value={form.values[name]}
                error={form.errors[name]}
                onChangeText={(text) => changeField(name, text)}
                onFocus={() => form.scrollToField(name)}
                style={styles.field}
              />
            ))}
          </Row>
          <Footnote>
            {hasDefault
              ? defaultHint
              : 'For the whole year. Leave one blank to see just its total.'}
          </Footnote>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
