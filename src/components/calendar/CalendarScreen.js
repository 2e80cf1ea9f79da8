import { skipToken } from '@reduxjs/toolkit/query';

import { useViewedProgress } from '../../hooks/useViewedProgress';
import { useListAbsencesQuery } from '../../store/endpoints/absences';
import { SchoolYearPill } from '../schoolYears/SchoolYearPill';
import { StudentSwitcher } from '../students/StudentSwitcher';
import { QueryBoundary } from '../ui/QueryBoundary';
import { TabScreen } from '../ui/TabScreen';
import { MonthCard } from './MonthCard';
import { SubjectHours } from './SubjectHours';

export function CalendarScreen() {
  const { queries, view } = useViewedProgress();
  // The whole year loads at once, so that turning to another month waits for nothing.
  const absencesQuery = useListAbsencesQuery(
    view ? { startDate: view.schoolYear.startDate, endDate: view.schoolYear.endDate } : skipToken,
  );
  return (
    <TabScreen title="Calendar" action={<SchoolYearPill />} toolbar={<StudentSwitcher />}>
      <QueryBoundary queries={[...queries, absencesQuery]} skeletonHeights={[400, 180]}>
        {() => (
          <>
            <MonthCard key={view.schoolYear.id} view={view} absences={absencesQuery.data} />
            <SubjectHours view={view} />
          </>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
