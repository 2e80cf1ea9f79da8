import { screen, within } from '@testing-library/react-native';

/** Lists the accessible names of the lessons in Log, top to bottom. */
export function listLogRows() {
  const list = screen.queryByLabelText('Lessons');
  if (!list) return [];
  return within(list)
    .queryAllByRole('button')
    .map((row) => row.props.accessibilityLabel);
}
