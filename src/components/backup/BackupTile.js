import { StyleSheet, View } from 'react-native';

import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconSquare } from '../ui/IconSquare';
import { Text } from '../ui/Text';

/** The tile that opens the Backup and Restore screens: when a backup was made, and a detail. */
export function BackupTile({ accent, icon, label, value, detail }) {
  return (
    <Card accent={accent}>
      <Row gap="md">
        <IconSquare name={icon} accent={accent} size={44} />
        <View style={styles.titles}>
          <Text variant="label" accent={accent}>
            {label}
          </Text>
          <Text variant="title">{value}</Text>
        </View>
      </Row>
      <Text color="textSecondary">{detail}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
