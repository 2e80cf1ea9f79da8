import { StyleSheet } from 'react-native';

import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function ReportContents({ report }) {
  return (
    <Card>
      <Section title={report.contentsTitle}>
        {report.contents.map((item) => (
          <Row key={item}>
            <Icon name="checkmark" size={16} accent={report.accent} />
            <Text variant="caption" style={styles.item}>
              {item}
            </Text>
          </Row>
        ))}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1 },
});
