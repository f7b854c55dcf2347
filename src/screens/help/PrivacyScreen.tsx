import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useBackButton } from '../shared/useBackButton';
import { ArticleSections, type ArticleSection } from './ArticleSections';

const SECTIONS: readonly ArticleSection[] = [
  {
    title: 'What’s kept here',
    paragraphs: [
      'Your shop’s details, products, staff names, shifts and sales. PINs and the recovery code are stored only as one-way hashes. The key to your terminal account is in this device’s secure storage.',
    ],
  },
  {
    title: 'Customers’ cards',
    paragraphs: [
      'The terminal reads the card, so Tillway never sees its full number or PIN. It keeps what a receipt needs: the brand and type, the last 4 digits, how the card was presented, the authorisation code and the chip’s application details.',
    ],
  },
  {
    title: 'What’s sent',
    paragraphs: [
      'Tillway contacts only Square, the payment provider, over an encrypted connection. It sends what’s needed to link your account, pair terminals, and take or refund card payments: amounts, references, terminal names and the reason for a refund. It doesn’t send your products or staff.',
      'Linking opens Square’s sign-in in your browser, then a page that returns you to Tillway.',
    ],
  },
  {
    title: 'What you share',
    paragraphs: [
      'Tillway sends receipts, reports and backups only when you share or print them. A backup has no PINs or account key, but anyone who has the file can read your sales, so keep it safe.',
      'Tillway asks this device to leave your shop’s records out of its own cloud backup, so make backups from Settings.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'A manager can tap “Delete all local data” in “Settings”. That doesn’t affect Square’s own records, or files that you’ve already shared.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" leading={useBackButton()}>
      <Notice
        tone="success"
        icon={ShieldCheck}
        title="Your sales stay on this device"
        text="Tillway has no server, adverts, analytics or tracking."
      />
      <ArticleSections sections={SECTIONS} />
    </Screen>
  );
}
