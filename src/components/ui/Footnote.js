import { Text } from './Text';

/** An explanation under a card. */
export function Footnote(props) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}
