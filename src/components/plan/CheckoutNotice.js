import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../ui/Notice';

const NOTICES = {
  cancelled: { tone: 'info', message: 'Canceled. You haven’t been charged.' },
  pending: {
    tone: 'warning',
    icon: 'time-outline',
    title: 'Waiting for approval',
    message:
      'The full version starts when the store confirms your payment. You can leave this page.',
  },
  notFound: {
    tone: 'info',
    title: 'Nothing to restore',
    message: 'Check that this phone is signed in to the store account you bought with.',
  },
};

/** Explains a purchase or restore that ended without a paid plan. */
export function CheckoutNotice({ status, errorMessage }) {
  const notice = status === 'failed' ? { tone: 'error', message: errorMessage } : NOTICES[status];
  // Notice announces an error itself.
  useAnnouncement(NOTICES[status]?.title ?? NOTICES[status]?.message);
  return notice ? <Notice {...notice} /> : null;
}
