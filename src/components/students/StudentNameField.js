import { TextField } from '../ui/TextField';

/** Edits the form's name. Other props go to the TextField. */
export function StudentNameField({ form, ...fieldProps }) {
  return (
    <TextField
      label="Student’s name"
      placeholder="First or full name"
      autoCapitalize="words"
      autoCorrect={false}
      value={form.values.name}
      error={form.errors.name}
      onChangeText={(name) => form.changeValues({ name })}
      {...fieldProps}
    />
  );
}
