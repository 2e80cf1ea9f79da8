import { View } from 'react-native';

import { getNotesError, MAX_NOTES_LENGTH } from '../../domain/entries';
import { countCharacters, formatNumber } from '../../domain/text';
import { TextField } from '../ui/TextField';

// The input has no maxLength, which would cut pasted text without a word.
export function NotesField({ notes, onChange, onLayout }) {
  return (
    <View onLayout={onLayout}>
      <TextField
        label="Notes"
        detail={`${formatNumber(countCharacters(notes))} / ${formatNumber(MAX_NOTES_LENGTH)}`}
        placeholder="What did you cover? (optional)"
        multiline
        value={notes}
        error={getNotesError(notes)}
        onChangeText={onChange}
      />
    </View>
  );
}
