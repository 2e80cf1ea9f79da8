import { useState } from 'react';

import { collectFieldErrors } from '../../domain/errors';
import { getReportRangeErrors } from '../../domain/reports';
import { usePlan } from '../../hooks/usePlan';
import { SchoolYearPill } from '../schoolYears/SchoolYearPill';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { openPaywall } from '../ui/navigation';
import { Notice } from '../ui/Notice';
import { TabScreen } from '../ui/TabScreen';
import { CreationOverlay } from './CreationOverlay';
import { PortfolioOptions } from './PortfolioOptions';
import { RangeFields, RangeRow } from './RangeRow';
import { ReportContents } from './ReportContents';
import { ReportNamesSheet } from './ReportNamesSheet';
import { ReportStudentRow } from './ReportStudentRow';
import { ReportTypeList } from './ReportTypeList';
import { REPORT_TYPES } from './reportTypes';
import { useReportCreation } from './useReportCreation';
import { useReportRequest } from './useReportRequest';

export function ReportForm({ schoolYear, students, defaultStudent, subjects, settings }) {
  const { isPaid } = usePlan();
  const { request, customRange, ...actions } = useReportRequest({
    schoolYear,
    students,
    defaultStudent,
  });
  const creation = useReportCreation();
  // null while closed; 'edit' from the Names row; 'ask' before the first PDF.
  const [namesSheetMode, setNamesSheetMode] = useState(null);
  const rangeErrors = collectFieldErrors(getReportRangeErrors(request.range, schoolYear));
  const createReport = () => creation.createReport(request);

  function selectType(type) {
    actions.selectType(type);
    if (!isPaid) openPaywall('reports');
  }

  function startReport() {
    if (request.type !== 'csv' && settings.parentName === null) setNamesSheetMode('ask');
    else createReport();
  }

  const footer = isPaid ? (
    <Button
      label="Create and share"
      icon="share-outline"
      disabled={Boolean(rangeErrors)}
      onPress={startReport}
    />
  ) : (
    <Button
      label="Unlock reports"
      icon="lock-open-outline"
      onPress={() => openPaywall('reports')}
    />
  );

  return (
    <TabScreen title="Reports" action={<SchoolYearPill />} footer={footer}>
      <ListCard>
        <ReportStudentRow studentId={request.studentId} onSelect={actions.selectStudent} />
        <ListRow
          title="Names"
          icon="home"
          accent="amber"
          value={settings.schoolName || settings.parentName || 'Optional'}
          onPress={() => setNamesSheetMode('edit')}
        />
        <RangeRow
          schoolYear={schoolYear}
          customRange={customRange}
          onChange={actions.setCustomRange}
        />
      </ListCard>
      {customRange && (
        <RangeFields
          schoolYear={schoolYear}
          range={customRange}
          errors={rangeErrors}
          onChange={actions.setCustomRange}
        />
      )}
      <ReportTypeList request={request} isLocked={!isPaid} onSelect={selectType} />
      {isPaid && request.type === 'portfolio' && (
        <PortfolioOptions
          options={request}
          subjects={subjects}
          onChange={actions.setPortfolioOptions}
        />
      )}
      {!isPaid && (
        <Notice
          tone="brand"
          icon="sparkles"
          title="Reports are part of the full version"
          message="Unlock them any time. They’ll include every lesson you’ve logged."
        />
      )}
      <ReportContents report={REPORT_TYPES.find(({ type }) => type === request.type)} />
      <Notice
        icon="shield-checkmark-outline"
        message="Made on this phone. You choose who gets it."
      />
      {namesSheetMode && (
        <ReportNamesSheet
          settings={settings}
          onContinue={namesSheetMode === 'ask' ? createReport : undefined}
          onClose={() => setNamesSheetMode(null)}
        />
      )}
      <CreationOverlay creation={creation} onRetry={createReport} />
    </TabScreen>
  );
}
