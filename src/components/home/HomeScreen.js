import { containsDate } from '../../domain/dates';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useStudents } from '../../hooks/useStudents';
import { useToday } from '../../hooks/useToday';
import { useViewedProgress } from '../../hooks/useViewedProgress';
import { useGetSuggestionsQuery } from '../../store/endpoints/suggestions';
import { BackupReminder } from '../backup/BackupReminder';
import { FreeLessonsNotice } from '../plan/FreeLessonsNotice';
import { RolloverNotice } from '../schoolYears/RolloverNotice';
import { SchoolYearPill } from '../schoolYears/SchoolYearPill';
import { StudentSwitcher } from '../students/StudentSwitcher';
import { TimerBanner } from '../timer/TimerBanner';
import { FloatingButton } from '../ui/FloatingButton';
import { QueryBoundary } from '../ui/QueryBoundary';
import { TabScreen } from '../ui/TabScreen';
import { LogAgain } from './LogAgain';
import { NoLessons } from './NoLessons';
import { ProgressTiles } from './ProgressTiles';
import { RecentLessons } from './RecentLessons';
import { StateDetails } from './StateDetails';
import { StudentProgressList } from './StudentProgressList';

function HomeContent({ view, suggestions }) {
  const today = useToday();
  const { schoolYear, student, progress } = view;
  // A new lesson is dated today, so shortcuts are left out while another year is being read.
  const isCurrentYear = schoolYear.isActive || containsDate(schoolYear, today);
  const hasLessons = progress.totals.entryCount > 0;
  return (
    <>
      <ProgressTiles view={view} />
      {isCurrentYear && <LogAgain suggestions={suggestions} showsStudents={!student} />}
      {!hasLessons && (
        <NoLessons view={view} isFirstLesson={!suggestions.hasEntries} canLog={isCurrentYear} />
      )}
      <BackupReminder />
      {!student && <StudentProgressList view={view} />}
      <StateDetails view={view} />
      {hasLessons && <RecentLessons view={view} />}
    </>
  );
}

export function HomeScreen() {
  const today = useToday();
  const { openNewEntry } = useEntryForm();
  const { selectedStudent } = useStudents();
  const { queries, view } = useViewedProgress();
  const suggestionsQuery = useGetSuggestionsQuery({
    studentId: selectedStudent?.id ?? null,
    today,
  });
  return (
    <TabScreen
      title="Home"
      action={<SchoolYearPill />}
      toolbar={<StudentSwitcher />}
      floatingButton={<FloatingButton label="New lesson" onPress={() => openNewEntry()} />}
    >
      <TimerBanner />
      <RolloverNotice />
      <FreeLessonsNotice />
      <QueryBoundary queries={[...queries, suggestionsQuery]}>
        {() => <HomeContent view={view} suggestions={suggestionsQuery.data} />}
      </QueryBoundary>
    </TabScreen>
  );
}
