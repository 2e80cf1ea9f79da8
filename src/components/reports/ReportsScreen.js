import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useStudents } from '../../hooks/useStudents';
import { useGetSettingsQuery } from '../../store/endpoints/settings';
import { useListSubjectsQuery } from '../../store/endpoints/subjects';
import { QueryBoundary } from '../ui/QueryBoundary';
import { TabScreen } from '../ui/TabScreen';
import { ReportForm } from './ReportForm';

const SKELETON_HEIGHTS = [164, 74, 74, 74];

export function ReportsScreen() {
  const { query: yearsQuery, viewedYear } = useSchoolYears();
  const { query: studentsQuery, students, activeStudents, selectedStudent } = useStudents();
  const settingsQuery = useGetSettingsQuery();
  const subjectsQuery = useListSubjectsQuery();
  const queries = [yearsQuery, studentsQuery, settingsQuery, subjectsQuery];

  // The form brings its own TabScreen, as the footer depends on its state. It takes its records
  // as props: when a restore resets the cache, its own query hooks would be empty before it unmounts.
  if (queries.every((query) => query.data && !query.isError)) {
    return (
      <ReportForm
        schoolYear={viewedYear}
        students={students}
        defaultStudent={selectedStudent ?? activeStudents[0]}
        subjects={subjectsQuery.data}
        settings={settingsQuery.data}
      />
    );
  }
  return (
    <TabScreen title="Reports">
      <QueryBoundary queries={queries} skeletonHeights={SKELETON_HEIGHTS} />
    </TabScreen>
  );
}
