import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { usePlan } from '../../hooks/usePlan';
import { useListProductsQuery } from '../../store/endpoints/products';
import { refreshPlan } from '../../store/planThunks';
import { SPACING } from '../../theme';
import { Column } from '../ui/Flex';
import { Footnote } from '../ui/Footnote';
import { IconSquare } from '../ui/IconSquare';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { FeatureList } from './FeatureList';
import { PaywallFooter } from './PaywallFooter';
import { getIntroduction } from './planText';
import { ProductChoices } from './ProductChoices';
import { SubscriptionNotice } from './SubscriptionNotice';
import { useCheckout } from './useCheckout';

// Below this height at the default text size, the feature list would push the prices off screen.
const MIN_HEIGHT_FOR_FEATURES_FIRST = 740;

const RENEWAL_TERMS =
  'Yearly is charged to your store account and renews each year unless you cancel there at least 24 hours before it ends. Your lessons stay yours either way.';

/** Sells the plans to a free parent, and shows a paying one their plan. */
export function PaywallScreen({ reason }) {
  const dispatch = useDispatch();
  const { plan, isPaid, remainingEntryCount } = usePlan();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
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
  const usableHeight = height - insets.top - insets.bottom;
  const showsFeaturesFirst = usableHeight / fontScale >= MIN_HEIGHT_FOR_FEATURES_FIRST;
  const productChoices = (
    <ProductChoices
      products={products}
      selectedProduct={product}
      disabled={checkout.isBusy}
      onSelect={setChosenPlan}
    />
  );

  return (
    <Screen
      leadingButton="close"
      contentStyle={styles.content}
      footer={
        <PaywallFooter
          plan={plan}
          selectedPlan={selectedPlan}
          product={product}
          productsQuery={productsQuery}
          checkout={checkout}
        />
      }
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
      {showsFeaturesFirst && <FeatureList />}
      {showsProducts && isPaid && <Section title="Switch to one payment">{productChoices}</Section>}
      {showsProducts && !isPaid && (
        <>
          {productChoices}
          <Footnote align="center">{RENEWAL_TERMS}</Footnote>
        </>
      )}
      {productsQuery.isError && (
        <Notice
          icon="cloud-offline-outline"
          message="Prices come from the store, which needs a connection. The rest of Hearthbook works offline."
        />
      )}
      {isPaid && <SubscriptionNotice plan={plan} />}
      {!showsFeaturesFirst && <FeatureList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, gap: SPACING.md },
  introduction: { alignItems: 'center', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
});
