import { usePlan } from '../../hooks/usePlan';
import { ListRow } from '../ui/ListRow';
import { openPaywall } from '../ui/navigation';
import { describeFreeLessons, PLAN_NAMES } from './planText';

export function PlanRow() {
  const { plan, remainingEntryCount } = usePlan();
  return (
    <ListRow
      icon="sparkles"
      accent="amber"
      title="Your plan"
      subtitle={remainingEntryCount !== null && describeFreeLessons(remainingEntryCount)}
      value={PLAN_NAMES[plan]}
      onPress={() => openPaywall('plan')}
    />
  );
}
