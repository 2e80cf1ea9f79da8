import { addMonthsToDate, formatDate } from '../../domain/dates';
import { isLongEntry, LONG_ENTRY_HOURS } from '../../domain/import/limits';
import { findActiveSchoolYear, findSchoolYear, proposeSchoolYear } from '../../domain/schoolYears';
import { formatCount } from '../../domain/text';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const DATE_ORDERS = {
  monthFirst: { label: 'month first', otherOrder: 'dayFirst' },
  dayFirst: { label: 'day first', otherOrder: 'monthFirst' },
};

function ChoiceButton({ flow, label, changes }) {
  return (
    <Button
      variant="plain"
      label={label}
      disabled={flow.isBusy}
      onPress={() => flow.showPreview(changes)}
    />
  );
}

function listActiveAndPreviousYear(schoolYears) {
  const activeYear = findActiveSchoolYear(schoolYears);
  const earlierDate = addMonthsToDate(activeYear.startDate, -12);
  const previousYear =
    findSchoolYear(schoolYears, earlierDate) ?? proposeSchoolYear(schoolYears, earlierDate);
  return [activeYear, previousYear];
}

function MissingYearNotice({ flow }) {
  const { schoolYears } = useSchoolYears();
  const { yearlessDateText } = flow.preview;
  const chosenYear = flow.options.schoolYear;
  const otherYears = listActiveAndPreviousYear(schoolYears).filter(
    ({ startDate }) => startDate !== chosenYear?.startDate,
  );
  return (
    <Notice
      tone={chosenYear ? 'info' : 'warning'}
      icon="calendar-outline"
      message={
        chosenYear
          ? `Dates without a year are read as ${chosenYear.label}.`
          : `Dates such as “${yearlessDateText}” have no year. Which school year are they in?`
      }
    >
      {otherYears.map((schoolYear) => (
        <ChoiceButton
          key={schoolYear.startDate}
          flow={flow}
          label={`Use ${schoolYear.label}`}
          changes={{ schoolYear }}
        />
      ))}
    </Notice>
  );
}

function FillDownNotice({ flow }) {
  const { shouldFillDown, columns } = flow.options;
  const fieldNames = columns.student === null ? 'date' : 'date or student';
  const { fillableRowCount } = flow.preview;
  return (
    <Notice
      tone={shouldFillDown ? 'info' : 'warning'}
      icon="arrow-down-outline"
      message={
        shouldFillDown
          ? `${formatCount(fillableRowCount, 'row takes', 'rows take')} the ${fieldNames} from above.`
          : `${formatCount(fillableRowCount, 'row has', 'rows have')} no ${fieldNames}. Is it the same as in the row above?`
      }
    >
      <ChoiceButton
        flow={flow}
        label={shouldFillDown ? 'Undo' : 'Use the row above'}
        changes={{ shouldFillDown: !shouldFillDown }}
      />
    </Notice>
  );
}

function DateOrderNotice({ flow }) {
  const { order, isCertain, example } = flow.preview.dateReading;
  const { label, otherOrder } = DATE_ORDERS[order];
  return (
    <Notice
      icon="swap-horizontal-outline"
      message={`Dates are read ${label}: ${example.text} is ${formatDate(example.date)}.`}
    >
      {!isCertain && (
        <ChoiceButton
          flow={flow}
          label={`Read ${DATE_ORDERS[otherOrder].label}`}
          changes={{ dateOrder: otherOrder }}
        />
      )}
    </Notice>
  );
}

/** States how the file was read where it allows several readings, and offers the others. */
export function ReadingNotices({ flow }) {
  const { yearlessDateText, fillableRowCount, dateReading, newEntries } = flow.preview;
  const longEntryCount = newEntries.filter(isLongEntry).length;
  return (
    <>
      {yearlessDateText && <MissingYearNotice flow={flow} />}
      {fillableRowCount > 0 && <FillDownNotice flow={flow} />}
      {dateReading && <DateOrderNotice flow={flow} />}
      {longEntryCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(longEntryCount, 'lesson is', 'lessons are')} over ${LONG_ENTRY_HOURS} hours. If the file means minutes or a time of day, write it like “10 min” and choose the file again.`}
        />
      )}
    </>
  );
}
