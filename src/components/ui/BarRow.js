import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** A title and a value above a thin bar, read by screen readers as one item. */
export function BarRow({ title, value, ratio, accent }) {
  return (
    <Column gap="xs" accessible role="group" aria-label={`${title}, ${value}`}>
      <Row wrap style={styles.header}>
        <Text variant="bodyMedium" style={styles.text}>
          {title}
        </Text>
        <Text variant="bodyStrong" style={styles.text}>
          {value}
        </Text>
      </Row>
      <ProgressBar ratio={ratio} accent={accent} height={8} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', rowGap: 0 },
  text: { maxWidth: '100%' },
});
