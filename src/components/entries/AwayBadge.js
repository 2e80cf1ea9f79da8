import { Badge } from '../ui/Badge';

/** Marks a lesson away from home, in a state that counts core hours at home. */
export function AwayBadge() {
  return <Badge label="Away" icon="car" accent="sky" />;
}
