import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';

import type { HelpTopic } from './HelpTopic';

export const SHOP_TOPICS: readonly HelpTopic[] = [
  {
    id: 'shifts',
    icon: Clock,
    title: 'Shifts',
    summary: 'Opening and cashing up',
    sections: [
      {
        title: 'Opening',
        paragraphs: [
          'A shift is one cash drawer. Enter the cash that it starts with, or join a colleague’s shift if you share their drawer. Each sale still records who made it.',
        ],
      },
      {
        title: 'During the day',
        paragraphs: [
          'Use “Cash in / out” in the menu whenever you add or remove cash, so that the drawer adds up later.',
        ],
      },
      {
        title: 'Closing',
        steps: [
          'Open the menu and tap “Close shift”.',
          'Count the drawer and enter the total. Tillway shows any difference.',
          'Close the shift and share its Z-report.',
        ],
        paragraphs: [
          'While a card payment is still being checked, only a manager can close the shift.',
        ],
      },
    ],
  },
  {
    id: 'terminals',
    icon: SmartphoneNfc,
    title: 'Terminals',
    summary: 'Pairing, and when one won’t answer',
    sections: [
      {
        title: 'Pair a terminal',
        steps: [
          'As a manager, open “Settings”. Link your “Terminal account” if you haven’t yet.',
          'Open “Terminals” and tap “Pair a terminal”. Tillway shows a code.',
          'Type the code on the terminal. If it expires, tap “New code”.',
        ],
      },
      {
        title: 'If it’s busy or offline',
        paragraphs: [
          'A terminal takes one payment at a time. Clear its screen and check its connection, or tap “Change terminal” to use another.',
        ],
      },
      {
        title: 'If the account is unlinked',
        paragraphs: [
          'Card payments stop until a manager links the account again in “Settings”. You can still take cash.',
        ],
      },
    ],
  },
  {
    id: 'backups',
    icon: Archive,
    title: 'Backups',
    summary: 'This device has the only copy',
    sections: [
      {
        title: 'Back up every week',
        paragraphs: [
          'If this device is lost or broken, its sales go with it. A manager can open “Backup” in “Settings” and tap “Back up now”.',
          'The file isn’t encrypted, so anyone who has it can read your accounts. Keep it somewhere safe, off this device. Don’t edit it: an edited file can’t be restored.',
        ],
      },
      {
        title: 'Move to a new device',
        steps: [
          'Open Tillway on the new device and tap “Restore from a backup”.',
          'Tap “Choose backup file”, and check the shop’s name and the backup’s date.',
          'Choose your name and a new PIN, check the next receipt number, then tap “Restore shop”.',
          'Sign in, write down the new recovery code and tap “Relink account”. Your terminals stay paired.',
          'Give everyone else a new PIN in “Settings”, under “Staff”.',
        ],
      },
      {
        title: 'After a restore',
        paragraphs: [
          'Sales made after the backup aren’t restored. Stop selling on the old device.',
          'A sale that was unfinished in the backup may have been paid since. Check the old device or your Square Dashboard before you charge or refund it.',
        ],
      },
    ],
  },
  {
    id: 'pin',
    icon: KeyRound,
    title: 'PINs and locking',
    summary: 'If you forget yours',
    sections: [
      {
        title: 'A forgotten PIN',
        paragraphs: [
          'A manager can give anyone a new PIN in “Settings”, under “Staff”.',
          'If you’re the only manager, tap “Forgot PIN?” when signing in and enter your recovery code. It works once, so Tillway then shows you a new one.',
        ],
      },
      {
        title: 'Too many wrong tries',
        paragraphs: [
          'After 5 wrong PINs you have to wait a minute. Everyone else can still sign in.',
        ],
      },
      {
        title: 'Locking the till',
        paragraphs: [
          'Tap “Lock” in the menu when you step away. The till also locks itself after 5 minutes without use. The current sale is kept.',
        ],
      },
    ],
  },
];
