import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { groupItems } from '../../domain/collections';
import { formatNumber } from '../../domain/text';
import { createThemedStyles, SPACING } from '../../theme';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Flex';
import { FileRow } from './FileRow';
import { ROW_LISTS } from './rowLists';
import { StepScreen } from './StepScreen';

const FIELD_LABELS = {
  all: 'All',
  date: 'Date',
  student: 'Student',
  subject: 'Subject',
  hours: 'Time',
  notes: 'Notes',
  layout: 'Extra cells',
};

function FieldFilter({ rowsByField, selectedField, onSelect }) {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label="Problem" style={styles.filter}>
      {[...rowsByField].map(([field, rows]) => (
        <Chip
          key={field}
          role="radio"
          isCompact
          label={`${FIELD_LABELS[field]} (${formatNumber(rows.length)})`}
          isSelected={field === selectedField}
          onPress={() => onSelect(field)}
        />
      ))}
    </Row>
  );
}

/** Shows every row of one of ROW_LISTS. Rejected rows can be filtered by the faulty field. */
export function RowListStep({ preview, listName, onBack }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [selectedField, setSelectedField] = useState('all');
  const list = ROW_LISTS[listName];
  const rowsByField = useMemo(() => {
    const rows = list.getRows(preview);
    return new Map([['all', rows], ...groupItems(rows, (row) => row.field)]);
  }, [list, preview]);
  const hasSeveralFields = rowsByField.size > 2;

  return (
    <StepScreen title={list.title} onBack={onBack} contentStyle={styles.content}>
      <FlashList
        tabIndex={0}
        data={rowsByField.get(selectedField)}
        keyExtractor={(row) => String(row.lineNumber)}
        renderItem={({ item }) => <FileRow row={item} list={list} style={styles.row} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListHeaderComponent={
          hasSeveralFields ? (
            <FieldFilter
              rowsByField={rowsByField}
              selectedField={selectedField}
              onSelect={setSelectedField}
            />
          ) : null
        }
      />
    </StepScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A height bounded by the screen lets the list scroll itself and recycle its rows.
  content: { flex: 1, padding: 0, paddingBottom: 0 },
  filter: { padding: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
