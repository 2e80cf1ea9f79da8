import { formatGradeRange } from '../../domain/grades';
import { formatRequirement } from '../../domain/targets';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function GradeBandList({ stateRule }) {
  return (
    <ListCard>
      {stateRule.gradeBands.map((band) => (
        <ListRow
          key={band.fromGrade}
          title={formatGradeRange(band)}
          value={formatRequirement({ ...band, isEitherEnough: stateRule.isEitherEnough })}
        />
      ))}
    </ListCard>
  );
}
