import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { useTheme } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';

function InlinePickerForm({ date, onSelect, ...limits }) {
  const { InlinePicker } = useDevice().datePicker;
  const { accents } = useTheme();
  // The inline picker also reports month changes, so the choice waits for Done.
  const [pendingDate, setPendingDate] = useState(date);
  return (
    <>
      <View style={styles.picker}>
        <InlinePicker
          {...limits}
          date={pendingDate}
          accentColor={accents.blue.mark}
          onSelect={setPendingDate}
        />
      </View>
      <Button label="Done" onPress={() => onSelect(pendingDate)} />
    </>
  );
}

/** Returns openPicker, which shows the phone's date picker, and pickerSheet, to be rendered. */
export function useDatePicker({ title, date, minimumDate, maximumDate, onChange }) {
  const { datePicker } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectDate(selectedDate) {
    setIsSheetOpen(false);
    onChange(selectedDate);
  }

  const options = { date, minimumDate, maximumDate, onSelect: selectDate };
  return {
    openPicker: () =>
      datePicker.openDialog ? datePicker.openDialog(options) : setIsSheetOpen(true),
    pickerSheet: isSheetOpen && (
      <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
        <InlinePickerForm {...options} />
      </Sheet>
    ),
  };
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
