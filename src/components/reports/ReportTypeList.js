import { Fragment } from 'react';

import { formatTotalHours } from '../../domain/hours';
import { formatCount } from '../../domain/text';
import { useGetReportSummaryQuery } from '../../store/endpoints/reports';
import { Badge } from '../ui/Badge';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Column } from '../ui/Flex';
import { QueryBoundary } from '../ui/QueryBoundary';

const SKELETON_HEIGHTS = [74, 74, 74];

const REPORT_TYPES = [
  {
    type: 'attendance',
    title: 'Attendance and hours',
    format: 'PDF',
    icon: 'ribbon',
    accent: 'blue',
    describeContents: ({ dayCount, hours }) =>
      `${formatCount(dayCount, 'day')} and ${formatTotalHours(hours)} hours, ready to sign`,
  },
  {
    type: 'portfolio',
    title: 'Portfolio',
    format: 'PDF',
    icon: 'images',
    accent: 'violet',
    describeContents: ({ portfolio }) =>
      `${formatCount(portfolio.entryCount, 'lesson')} and ${formatCount(portfolio.photoCount, 'photo')}`,
  },
  {
    type: 'csv',
    title: 'Spreadsheet',
    format: 'CSV',
    icon: 'grid',
    accent: 'teal',
    describeContents: ({ entryCount }) => `${formatCount(entryCount, 'row')}, one for each lesson`,
  },
];

function describeReport({ format, describeContents }, summary, isAllStudents) {
  if (isAllStudents && format === 'PDF') return 'PDF · one student at a time';
  return `${format} · ${summary.entryCount === 0 ? 'no lessons in these dates' : describeContents(summary)}`;
}

/** The three reports and what each would hold. portfolioOptions shows under a selected portfolio. */
export function ReportTypeList({ request, isLocked, portfolioOptions, onSelect }) {
  const { studentId, range, isPhotosOnly, subjectIds } = request;
  const summaryQuery = useGetReportSummaryQuery({ studentId, range, isPhotosOnly, subjectIds });

  function renderReport(report) {
    const { type, title, icon, accent } = report;
    const subtitle = describeReport(report, summaryQuery.data, studentId === null);
    const isSelected = type === request.type;
    return (
      <Fragment key={type}>
        <ChoiceCard
          aria-label={`${title}, ${isLocked ? 'locked, ' : ''}${subtitle}`}
          title={title}
          subtitle={subtitle}
          icon={icon}
          accent={accent}
          detail={isLocked && <Badge label="Locked" icon="lock-closed" accent="amber" />}
          isSelected={isSelected}
          onPress={() => onSelect(type)}
        />
        {isSelected && type === 'portfolio' && portfolioOptions}
      </Fragment>
    );
  }

  return (
    <QueryBoundary queries={[summaryQuery]} skeletonHeights={SKELETON_HEIGHTS}>
      {() => (
        <Column role="radiogroup" aria-label="Report">
          {REPORT_TYPES.map(renderReport)}
        </Column>
      )}
    </QueryBoundary>
  );
}
