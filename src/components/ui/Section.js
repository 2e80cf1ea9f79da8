import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Text } from './Text';

/** A labelled group. detail is text shown opposite the title. */
export function Section({ title, detail, children }) {
  return (
    <Column gap="sm">
      <SectionHeader title={title} detail={detail} />
      {children}
    </Column>
  );
}

export function SectionHeader({ title, detail, style }) {
  return (
    <Row wrap style={[styles.header, style]}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.text}>
        {title}
      </Text>
      {detail ? (
        <Text variant="label" color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', rowGap: 0 },
  text: { maxWidth: '100%' },
});
