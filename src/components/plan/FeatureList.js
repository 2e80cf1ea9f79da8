import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const FEATURES = [
  { title: 'Unlimited lessons', icon: 'infinite', accent: 'blue' },
  { title: 'Attendance and portfolio PDFs', icon: 'ribbon', accent: 'green' },
  { title: 'CSV export', icon: 'grid', accent: 'teal' },
  { title: 'App lock', icon: 'finger-print', accent: 'violet' },
];

export function FeatureList() {
  return (
    <ListCard>
      {FEATURES.map((feature) => (
        <ListRow
          key={feature.title}
          {...feature}
          trailing={<Icon name="checkmark" accent="green" />}
        />
      ))}
    </ListCard>
  );
}
