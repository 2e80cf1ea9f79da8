import { ChoiceCard } from '../ui/ChoiceCard';
import { Column } from '../ui/Flex';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PLAN_NAMES } from './planText';

const SUBTITLES = { lifetime: 'Pay once', yearly: 'Renews until you cancel' };

function formatPrice({ plan, price }) {
  return plan === 'yearly' ? `${price}/year` : price;
}

/** products is undefined while the store's prices load. */
export function ProductChoices({ products, selectedProduct, disabled, onSelect }) {
  if (!products) return <Skeleton heights={[72, 72]} />;
  return (
    <Column role="radiogroup" aria-label="Plans">
      {products.map((product) => (
        <ChoiceCard
          key={product.id}
          aria-label={`${PLAN_NAMES[product.plan]}, ${formatPrice(product)}, ${SUBTITLES[product.plan]}`}
          title={PLAN_NAMES[product.plan]}
          subtitle={SUBTITLES[product.plan]}
          detail={<Text variant="bodyStrong">{formatPrice(product)}</Text>}
          isSelected={product === selectedProduct}
          disabled={disabled}
          onPress={() => onSelect(product.plan)}
        />
      ))}
    </Column>
  );
}
