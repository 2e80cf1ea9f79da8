import { useGetReportSummaryQuery } from '../../store/endpoints/reports';
import { ListCard } from '../ui/Card';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconSquare } from '../ui/IconSquare';
import { ListRow } from '../ui/ListRow';
import { QueryBoundary } from '../ui/QueryBoundary';
import { REPORT_TYPES } from './reportTypes';

const SKELETON_HEIGHTS = [74, 74, 74];

function getSubtitle({ format, formatSize }, summary, isAllStudents) {
  if (isAllStudents && format === 'PDF') return 'PDF · one student at a time';
  return `${format} · ${summary.entryCount === 0 ? 'no lessons in these dates' : formatSize(summary)}`;
}

function LockedCard({ title, subtitle, icon, accent, onPress }) {
  return (
    <ListCard>
      <ListRow
        aria-label={`${title}, locked, ${subtitle}`}
        title={title}
        subtitle={subtitle}
        leading={<IconSquare name={icon} accent={accent} size={44} />}
        trailing={<Icon name="lock-closed" accent="amber" />}
        onPress={onPress}
      />
    </ListCard>
  );
}

/** The three reports, each with the size that it would have for request. */
export function ReportTypeList({ request, isLocked, onSelect }) {
  const { studentId, range, isPhotosOnly, subjectIds } = request;
  const summaryQuery = useGetReportSummaryQuery({ studentId, range, isPhotosOnly, subjectIds });

  function renderCard(report) {
    const { type, title, icon, accent } = report;
    const subtitle = getSubtitle(report, summaryQuery.data, studentId === null);
    const cardProps = { title, subtitle, icon, accent, onPress: () => onSelect(type) };
    if (isLocked) return <LockedCard key={type} {...cardProps} />;
    return (
      <ChoiceCard
        key={type}
        aria-label={`${title}, ${subtitle}`}
        isSelected={type === request.type}
        {...cardProps}
      />
    );
  }

  return (
    <QueryBoundary queries={[summaryQuery]} skeletonHeights={SKELETON_HEIGHTS}>
      {() => (
        <Column role={isLocked ? undefined : 'radiogroup'}>{REPORT_TYPES.map(renderCard)}</Column>
      )}
    </QueryBoundary>
  );
}
