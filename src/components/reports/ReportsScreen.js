import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useStudents } from '../../hooks/useStudents';
import { useGetSettingsQuery } from '../../store/endpoints/settings';
import { useListSubjectsQuery } from '../../store/endpoints/subjects';
import { QueryBoundary } from '../ui/QueryBoundary';
import { TabScreen } from '../ui/TabScreen';
import { ReportForm } from './ReportForm';

const SKELETON_HEIGHTS = [164, 74, 74, 74];

export function ReportsScreen() {
  const settingsQuery = useGetSettingsQuery();
  const subjectsQuery = useListSubjectsQuery();
  const queries = [useSchoolYears().query, useStudents().query, settingsQuery, subjectsQuery];

  // The form brings its own TabScreen, as the footer depends on its state.
  if (queries.every((query) => query.data && !query.isError)) {
    return <ReportForm settings={settingsQuery.data} subjects={subjectsQuery.data} />;
  }
  return (
    <TabScreen title="Reports">
      <QueryBoundary queries={queries} skeletonHeights={SKELETON_HEIGHTS} />
    </TabScreen>
  );
}
