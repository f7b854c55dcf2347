import CreditCard from 'lucide-react-native/icons/credit-card';
import Cpu from 'lucide-react-native/icons/cpu';
import Nfc from 'lucide-react-native/icons/nfc';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { IconComponent } from '../../components/IconComponent';
import type { EntryMode } from '../../domain/card';

export const ENTRY_MODE_ICONS: Record<EntryMode, IconComponent> = {
  chip: Cpu,
  swipe: CreditCard,
  contactless: Nfc,
  wallet: Smartphone,
  other: CreditCard,
};
