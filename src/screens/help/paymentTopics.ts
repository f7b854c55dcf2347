import CircleX from 'lucide-react-native/icons/circle-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Split from 'lucide-react-native/icons/split';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { HelpTopic } from './HelpTopic';

export const PAYMENT_TOPICS: readonly HelpTopic[] = [
  {
    id: 'payment',
    icon: CreditCard,
    title: 'Taking a payment',
    summary: 'By card or in cash',
    sections: [
      {
        title: 'By card',
        steps: [
          'Tap products to add them, or use “Custom amount”.',
          'Tap “Charge”. The amount appears on the terminal.',
          'Ask the customer to tap, insert or swipe, and wait until Tillway shows that it’s approved.',
        ],
        paragraphs: [
          'You can tap “Cancel” until the customer presents a card. If the card gets there first, the payment stands.',
        ],
      },
      {
        title: 'In cash',
        paragraphs: [
          'Tap “Cash” and enter what the customer hands over, or choose a quick amount. Tillway works out the change.',
        ],
      },
      {
        title: 'If the customer needs a moment',
        paragraphs: [
          'Open the current sale and tap “Save for later”. It waits in “Open sales” while you serve someone else.',
        ],
      },
    ],
  },
  {
    id: 'checking',
    icon: RefreshCw,
    iconTone: 'warning',
    title: 'Checking with terminal…',
    summary: 'When the result hasn’t arrived',
    sections: [
      {
        title: 'Don’t charge again',
        paragraphs: [
          'Tillway hasn’t heard the result yet, usually because the connection dropped. The customer may already have paid.',
        ],
      },
      {
        title: 'What to do',
        steps: [
          'Look at the terminal’s screen.',
          'Check that this device and the terminal are online.',
          'Tap “Check now”, or just wait. Tillway keeps checking, even while the till is locked.',
        ],
      },
      {
        title: 'If there’s a queue',
        paragraphs: [
          'Tap “Serve next customer” and clear the terminal’s screen. The sale moves to “Open sales”, and completes by itself if the card was approved.',
        ],
      },
      {
        title: 'If the customer offers cash',
        paragraphs: [
          'Make sure that the terminal shows no approval, then tap “Take cash instead”. If the card turns out to have been charged too, Tillway tells a manager so that they can refund it.',
        ],
      },
      {
        title: 'If no answer ever comes',
        paragraphs: [
          'After 15 minutes, a manager can find the payment under “Needs attention”, tap “Abandon” and give a reason. The sale is voided, and Tillway still reports it if the money arrives later.',
        ],
      },
    ],
  },
  {
    id: 'declined',
    icon: CircleX,
    title: 'A card is declined',
    summary: 'Try another card, or take cash',
    sections: [
      {
        title: 'No money was taken',
        paragraphs: ['The reason is shown on screen, and the sale stays as it is.'],
      },
      {
        title: 'What you can do',
        paragraphs: [
          'Tap “Retry” and ask for the same card or another one. Retrying can’t charge the customer twice.',
          'Or tap “Cash” or “Change terminal”. Tillway first cancels the payment on the terminal, which can take a few seconds.',
        ],
      },
    ],
  },
  {
    id: 'split',
    icon: Split,
    title: 'Splitting a payment',
    summary: 'Across cards and cash',
    sections: [
      {
        title: 'Take one part at a time',
        steps: [
          'Open the current sale and tap “Split”.',
          'Enter the first amount and take it by card or in cash.',
          'Repeat until nothing remains. The receipt lists every part.',
        ],
      },
      {
        title: 'If the customer changes their mind',
        paragraphs: [
          'You can’t change the items once a part is paid, but you can tap “Cancel sale”. Hand back any cash; a manager refunds the card part.',
        ],
      },
    ],
  },
  {
    id: 'refunds',
    icon: Undo2,
    title: 'Refunds',
    summary: 'A manager gives these',
    sections: [
      {
        title: 'Refund a sale',
        steps: [
          'Open “Sales history” and search by receipt number or the card’s last 4 digits.',
          'Open the sale and tap “Refund”.',
          'Choose the whole sale, some items or an amount, and give a reason.',
        ],
      },
      {
        title: 'Where the money goes',
        paragraphs: [
          'A card refund goes back to the card that paid, and needs a connection. It can stay pending for a while.',
          'A cash refund comes out of an open shift’s drawer.',
          'A refund counts on the day you give it. It never changes an earlier day or Z-report.',
        ],
      },
      {
        title: 'If a refund stays pending',
        paragraphs: [
          'Don’t refund again. After 15 minutes, a manager can find it under “Needs attention” and tap “Abandon”, so that it isn’t sent again.',
          'Check in your Square Dashboard that the customer has the money, then tap “Mark as settled”.',
        ],
      },
    ],
  },
  {
    id: 'offline',
    icon: WifiOff,
    title: 'Working offline',
    summary: 'Cash sales carry on',
    sections: [
      {
        title: 'What still works',
        paragraphs: [
          'Cash sales, the catalogue, shifts, sales history and reports all work without a connection.',
        ],
      },
      {
        title: 'What has to wait',
        paragraphs: [
          'Card payments, card refunds and pairing a terminal need the internet.',
          'If the connection drops during a payment, Tillway finds out the result as soon as it’s back.',
        ],
      },
    ],
  },
];
