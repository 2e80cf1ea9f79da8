import { FREE_ENTRY_LIMIT } from '../domain/entitlement';

export const TERMS_DOCUMENT = {
  title: 'Terms of use',
  icon: 'document-text',
  accent: 'blue',
  summary: 'Hearthbook keeps your records. They belong to you, whether or not you pay.',
  sections: [
    {
      heading: 'The free version',
      text: `You can log ${FREE_ENTRY_LIMIT} lessons for free. A lesson for two students counts as two, and deleting a lesson doesn’t give it back. Viewing, editing, backing up and restoring are always free.`,
    },
    {
      heading: 'The full version',
      text: 'It adds unlimited lessons, the attendance and portfolio PDFs, CSV export and app lock. Lifetime is one payment. Yearly is a subscription that lasts one year. The store shows the price before you confirm.',
    },
    {
      heading: 'Renewing and canceling',
      text: 'Yearly is charged to your store account and renews each year unless you cancel at least 24 hours before it ends. Cancel under Subscriptions in your store account. Deleting Hearthbook or buying Lifetime doesn’t cancel it.',
    },
    {
      heading: 'When a yearly plan ends',
      text: `You can still view, edit and back up every lesson. Reports and new lessons past the first ${FREE_ENTRY_LIMIT} are locked, and app lock turns off the next time you unlock.`,
    },
    {
      heading: 'Refunds and a new phone',
      text: 'The store you bought from handles payments and refunds, and its terms also apply. On a new phone with the same store account, choose Restore purchase. A purchase doesn’t move between iPhone and Android.',
    },
    {
      heading: 'Not legal advice',
      text: 'State rules in Hearthbook are summaries and can go out of date. Confirm them with your state, and check each report before you sign it.',
    },
    {
      heading: 'Keeping your records safe',
      text: 'Your records are only on this phone, so we can’t recover them. Save a backup file regularly. Hearthbook is provided as is, as far as the law allows.',
    },
  ],
};

export const PRIVACY_DOCUMENT = {
  title: 'Privacy',
  icon: 'shield-checkmark',
  accent: 'green',
  summary: 'Your records stay on this phone. No account, no cloud, no ads and no tracking.',
  sections: [
    {
      heading: 'What Hearthbook stores',
      text: 'The names, lessons, notes, photos and settings you enter are stored in the app on this phone. We never receive them.',
    },
    {
      heading: 'Backups',
      text: 'Your records are left out of iCloud and Google backups. If you lose this phone or delete the app, they are gone unless you saved a backup file from Settings.',
    },
    {
      heading: 'What you share',
      text: 'A report or backup leaves Hearthbook only when you share it, and goes where you choose. These files have no password, so anyone who has one can read it.',
    },
    {
      heading: 'Camera and photos',
      text: 'Hearthbook sees only the photos you take in it or choose for it. It saves them without location data.',
    },
    {
      heading: 'App lock',
      text: 'Your phone checks your face, fingerprint or passcode. Hearthbook learns only whether the check passed.',
    },
    {
      heading: 'Purchases',
      text: 'Hearthbook goes online only to ask the App Store or Google Play for prices and your plan, and to make a purchase. The store handles that under its own privacy policy and receives none of your records.',
    },
    {
      heading: 'Deleting your records',
      text: 'Delete all data, in Settings, erases every record and photo. Only your plan and the number of lessons you have logged are kept.',
    },
  ],
};
