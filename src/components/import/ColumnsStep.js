import { useMemo, useState } from 'react';

import { quoteCell } from '../../domain/import/cellText';
import { formatCount, formatList } from '../../domain/text';
import { useStudents } from '../../hooks/useStudents';
import { StudentField } from '../students/StudentField';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { PickerSheet } from '../ui/PickerSheet';
import { Section } from '../ui/Section';
import { assignColumn, COLUMN_FIELDS, listFileColumns } from './columnFields';
import { StepScreen } from './StepScreen';

const NO_COLUMN = 'No column';

function ColumnSheet({ field, fileColumns, columns, onChange, onClose }) {
  return (
    <PickerSheet
      title={`Column for ${COLUMN_FIELDS[field].title.toLowerCase()}`}
      options={[
        ...fileColumns.map(({ index, name, example }) => ({
          value: index,
          title: name,
          subtitle: example,
        })),
        { value: null, title: NO_COLUMN },
      ]}
      selectedValue={columns[field]}
      onSelect={(index) => onChange({ columns: assignColumn(columns, field, index) })}
      onClose={onClose}
    />
  );
}

function OwnerField({ studentName, onChange }) {
  const { activeStudents } = useStudents();
  return (
    <StudentField
      label="Whose lessons are these?"
      isSingleChoice
      students={activeStudents}
      selectedIds={activeStudents.filter(({ name }) => name === studentName).map(({ id }) => id)}
      onChange={([id]) =>
        onChange({ studentName: activeStudents.find((student) => student.id === id).name })
      }
    />
  );
}

function PreviewButtons({ error, isBusy, showPreview }) {
  if (error?.code !== 'AMBIGUOUS_DATE_ORDER') {
    return <Button label="Preview import" isLoading={isBusy} onPress={() => showPreview()} />;
  }
  const buttonProps = { variant: 'secondary', disabled: isBusy };
  return (
    <>
      <Button
        {...buttonProps}
        label="Month first"
        onPress={() => showPreview({ dateOrder: 'monthFirst' })}
      />
      <Button
        {...buttonProps}
        label="Day first"
        onPress={() => showPreview({ dateOrder: 'dayFirst' })}
      />
    </>
  );
}

export function ColumnsStep({ flow }) {
  const { file, options, error, changeOptions, closeFile } = flow;
  const { columns, studentName } = options;
  const [openField, setOpenField] = useState(null);
  const fileColumns = useMemo(() => listFileColumns(file.table), [file]);
  const unusedColumns = fileColumns.filter(({ index }) => !Object.values(columns).includes(index));

  return (
    <StepScreen
      // A new key scrolls back to the top, where the message is.
      key={error?.userMessage}
      title="Check the columns"
      onBack={closeFile}
      footer={<PreviewButtons {...flow} />}
    >
      {error && <Notice tone="error" message={error.userMessage} />}
      <ListCard>
        <ListRow
          icon="grid"
          accent="teal"
          title={file.name}
          subtitle={formatCount(file.table.rows.length, 'row')}
        />
      </ListCard>
      {columns.student === null && (
        <OwnerField studentName={studentName} onChange={changeOptions} />
      )}
      <Section title="Tap a row to use another column">
        <ListCard>
          {Object.entries(COLUMN_FIELDS).map(([field, rowProps]) => {
            const column = fileColumns.find(({ index }) => index === columns[field]);
            return (
              <ListRow
                key={field}
                {...rowProps}
                subtitle={column?.example}
                value={column ? quoteCell(column.name) : NO_COLUMN}
                onPress={() => setOpenField(field)}
              />
            );
          })}
        </ListCard>
      </Section>
      {unusedColumns.length > 0 && (
        <Notice
          message={`Not imported: ${formatList(unusedColumns.map(({ name }) => quoteCell(name)))}.`}
        />
      )}
      {openField && (
        <ColumnSheet
          field={openField}
          fileColumns={fileColumns}
          columns={columns}
          onChange={changeOptions}
          onClose={() => setOpenField(null)}
        />
      )}
    </StepScreen>
  );
}
