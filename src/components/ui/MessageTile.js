import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Row } from './Flex';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

/** A tile that explains something. children, such as a button, go under the message. */
export function MessageTile({ icon, accent, title, message, children }) {
  return (
    <Card accent={accent}>
      <Row gap="md">
        <IconSquare name={icon} accent={accent} size={32} />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text variant="caption" accent={accent}>
        {message}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
