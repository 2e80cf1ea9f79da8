import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { usePlan } from '../../hooks/usePlan';
import { useListProductsQuery } from '../../store/endpoints/products';
import { refreshPlan } from '../../store/planThunks';
import { Column } from '../ui/Flex';
import { IconSquare } from '../ui/IconSquare';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { FeatureList } from './FeatureList';
import { PaywallFooter } from './PaywallFooter';
import { getIntroduction } from './planText';
import { ProductChoices } from './ProductChoices';
import { SubscriptionNotice } from './SubscriptionNotice';
import { useCheckout } from './useCheckout';

const RENEWAL_TERMS =
  'Yearly is charged to your store account and renews each year unless you cancel there at least 24 hours before it ends. Your lessons stay yours either way.';

/** Sells the plans to a free parent, and shows a paying one their plan. */
export function PaywallScreen({ reason }) {
  const dispatch = useDispatch();
  const { plan, isPaid, remainingEntryCount } = usePlan();
  const checkout = useCheckout();
  const [chosenPlan, setChosenPlan] = useState('lifetime');
  const productsQuery = useListProductsQuery(undefined, { skip: plan === 'lifetime' });

  // A year can end or renew while the app stays open.
  useEffect(() => {
    dispatch(refreshPlan());
  }, [dispatch]);

  const { title, message } = getIntroduction(reason, { plan, remainingEntryCount });
  const selectedPlan = isPaid ? 'lifetime' : chosenPlan;
  const products = productsQuery.data?.filter((product) => product.plan !== plan);
  const product = products?.find((each) => each.plan === selectedPlan);
  const showsProducts = plan !== 'lifetime' && !productsQuery.isError;

  return (
    <Screen
      leadingButton="close"
      contentStyle={styles.content}
      footer={<PaywallFooter {...{ plan, selectedPlan, product, productsQuery, checkout }} />}
    >
      <Column gap="sm" style={styles.introduction}>
        <IconSquare
          name={isPaid ? 'checkmark' : 'sparkles'}
          accent={isPaid ? 'green' : 'blue'}
          size={56}
        />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <FeatureList />
      {showsProducts && (
        <ProductChoices
          products={products}
          selectedProduct={product}
          disabled={checkout.isBusy}
          onSelect={setChosenPlan}
        />
      )}
      {productsQuery.isError && (
        <Notice
          icon="cloud-offline-outline"
          message="Prices come from the store, which needs a connection. The rest of Hearthbook works offline."
        />
      )}
      {isPaid && <SubscriptionNotice plan={plan} />}
      {!isPaid && showsProducts && (
        <Text variant="caption" color="textSecondary" align="center">
          {RENEWAL_TERMS}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, gap: 12 },
  introduction: { alignItems: 'center' },
});
