import { Button } from '../ui/Button';
import { goBack } from '../ui/navigation';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallLinks } from './PaywallLinks';

const BUY_LABELS = { lifetime: 'Buy lifetime', yearly: 'Subscribe yearly' };

function MainButton({ plan, selectedPlan, product, productsQuery, checkout }) {
  if (plan === 'lifetime') return <Button label="Done" onPress={goBack} />;
  if (productsQuery.isError) {
    return (
      <Button
        label="Try again"
        icon="refresh"
        disabled={checkout.isBusy}
        onPress={productsQuery.refetch}
      />
    );
  }
  return (
    <Button
      label={BUY_LABELS[selectedPlan]}
      variant={plan === 'free' ? 'primary' : 'secondary'}
      isLoading={!product || checkout.status === 'purchasing'}
      disabled={checkout.isBusy}
      onPress={() => checkout.purchase(product)}
    />
  );
}

export function PaywallFooter(props) {
  const { productsQuery, checkout } = props;
  const outcome =
    productsQuery.isError && checkout.status === 'idle'
      ? { status: 'failed', errorMessage: productsQuery.error.userMessage }
      : checkout;
  return (
    <>
      <CheckoutNotice status={outcome.status} errorMessage={outcome.errorMessage} />
      <MainButton {...props} />
      <PaywallLinks checkout={checkout} />
    </>
  );
}
