import { FREE_ENTRY_LIMIT } from '../../domain/entitlement';
import { formatCount } from '../../domain/text';

export const PLAN_NAMES = { free: 'Free', lifetime: 'Lifetime', yearly: 'Yearly' };

const PAID_INTRODUCTIONS = {
  lifetime: {
    title: 'Yours for good',
    message: 'You’re on the Lifetime plan. Thank you for supporting Hearthbook.',
  },
  yearly: {
    title: 'You have the full version',
    message: 'You’re on the Yearly plan. It renews each year unless you’ve canceled it.',
  },
};

/** Gives "3 of 14 free lessons left", or says that none is. */
export function describeFreeLessons(remainingCount) {
  return remainingCount === 0
    ? `All ${FREE_ENTRY_LIMIT} free lessons used`
    : `${remainingCount} of ${FREE_ENTRY_LIMIT} free lessons left`;
}

function describeShortfall(remainingCount, subject) {
  if (remainingCount === null) return `The free version holds ${FREE_ENTRY_LIMIT} lessons.`;
  if (remainingCount === 0) return `You’ve used your ${FREE_ENTRY_LIMIT} free lessons.`;
  return `You have ${formatCount(remainingCount, 'free lesson')} left, and ${subject} needs more.`;
}

/** Returns the Paywall's { title, message } for the plan and the reason that it opened. */
export function getIntroduction(reason, { plan, remainingEntryCount }) {
  if (plan !== 'free') return PAID_INTRODUCTIONS[plan];
  switch (reason) {
    case 'limit':
      return {
        title: 'Keep the whole year',
        message: `${describeShortfall(remainingEntryCount, 'this')} What you entered is waiting for you.`,
      };
    case 'import':
      return {
        title: 'Bring in every lesson',
        message: `${describeShortfall(remainingEntryCount, 'this spreadsheet')} Nothing has been imported yet.`,
      };
    case 'reports':
      return {
        title: 'Records ready to sign',
        message: 'Attendance, portfolio and spreadsheet reports come with the full version.',
      };
    case 'lock':
      return {
        title: 'Keep your records private',
        message: 'App lock comes with the full version. It opens with your face or fingerprint.',
      };
    default:
      return {
        title: 'Keep the whole year',
        message: `You’re on the free version, which holds ${FREE_ENTRY_LIMIT} lessons. The full version has no limit.`,
      };
  }
}
