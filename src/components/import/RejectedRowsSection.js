import { formatCount, formatNumber } from '../../domain/text';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { FileRow } from './FileRow';
import { ROW_LISTS } from './rowLists';

const INLINE_ROW_COUNT = 3;

export function RejectedRowsSection({ rows, onOpenList }) {
  if (rows.length === 0) return null;
  return (
    <Section title={`${formatCount(rows.length, 'row')} can’t be imported`}>
      <ListCard>
        {rows.slice(0, INLINE_ROW_COUNT).map((row) => (
          <FileRow key={row.lineNumber} row={row} list={ROW_LISTS.rejected} />
        ))}
        {rows.length > INLINE_ROW_COUNT && (
          <ListRow
            title={`See all ${formatNumber(rows.length)}`}
            titleColor="link"
            onPress={() => onOpenList('rejected')}
          />
        )}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        Fix them in your spreadsheet and import it again. Lessons that are already here aren’t added
        twice.
      </Text>
    </Section>
  );
}
