const INPUT_STYLE = {
  width: '100%',
  boxSizing: 'border-box',
  padding: 14,
  font: '17px Inter_400Regular',
};

function InlinePicker({ date, minimumDate, maximumDate, onSelect }) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={date}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && onSelect(target.value)}
      style={INPUT_STYLE}
    />
  );
}

export const datePicker = { InlinePicker };
