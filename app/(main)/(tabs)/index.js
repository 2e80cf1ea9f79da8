import { StudentSwitcher } from '../../../src/components/students/StudentSwitcher';
import { TimerBanner } from '../../../src/components/timer/TimerBanner';
import { SchoolYearPill } from '../../../src/components/schoolYears/SchoolYearPill';
import { FloatingButton } from '../../../src/components/ui/FloatingButton';
import { TabScreen } from '../../../src/components/ui/TabScreen';
import { useEntryForm } from '../../../src/hooks/useEntryForm';

export default function HomeRoute() {
  const { openNewEntry } = useEntryForm();
  return (
    <TabScreen
      title="Home"
      action={<SchoolYearPill />}
      toolbar={<StudentSwitcher />}
      floatingButton={<FloatingButton label="New lesson" onPress={() => openNewEntry()} />}
    >
      <TimerBanner />
    </TabScreen>
  );
}
