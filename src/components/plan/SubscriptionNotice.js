import { logError } from '../../domain/errors';
import { useDevice } from '../../hooks/useDevice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/ToastProvider';

const MESSAGES = {
  yearly: 'Buying Lifetime doesn’t cancel your yearly plan. Cancel it in your store account.',
  lifetime:
    'If you also bought a yearly plan, cancel it in your store account so it doesn’t renew.',
};

/** Leads a paying parent to the store's subscription page. */
export function SubscriptionNotice({ plan }) {
  const { billing, links } = useDevice();
  const showToast = useToast();

  async function openSubscriptions() {
    try {
      await links.openUrl(billing.subscriptionsUrl);
    } catch (error) {
      logError('Opening subscriptionsUrl', error);
      showToast('The store didn’t open. Look under Subscriptions in your store account.', 'error');
    }
  }

  return (
    <Notice message={MESSAGES[plan]}>
      <Button label="Manage subscription" variant="plain" onPress={openSubscriptions} />
    </Notice>
  );
}
