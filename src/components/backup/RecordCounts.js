import { View } from 'react-native';

import { formatNumber } from '../../domain/text';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const ROWS = [
  { tableName: 'students', title: 'Students', icon: 'people', accent: 'indigo' },
  { tableName: 'schoolYears', title: 'School years', icon: 'calendar', accent: 'green' },
  { tableName: 'entries', title: 'Lessons', icon: 'book', accent: 'blue' },
  { tableName: 'photos', title: 'Work samples', icon: 'images', accent: 'violet' },
];

/** With currentCounts, each row also says how many this phone holds now. */
export function RecordCounts({ title, recordCounts, currentCounts }) {
  return (
    <Section title={title}>
      <ListCard>
        {ROWS.map(({ tableName, ...rowProps }) => (
          <View key={tableName} accessible>
            <ListRow
              {...rowProps}
              subtitle={
                currentCounts && `${formatNumber(currentCounts[tableName])} on this phone now`
              }
              trailing={<Text variant="heading">{formatNumber(recordCounts[tableName])}</Text>}
            />
          </View>
        ))}
      </ListCard>
    </Section>
  );
}
