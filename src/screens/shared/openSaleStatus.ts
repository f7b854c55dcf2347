import CirclePause from 'lucide-react-native/icons/circle-pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Split from 'lucide-react-native/icons/split';

import type { IconComponent } from '../../components/IconComponent';
import { findBlockingPayment, getPaidMinor, isSaleCashOnly, type Sale } from '../../domain/sale';
import type { Tone } from '../../theme/theme';

export function getOpenSaleStatus(sale: Sale): { label: string; tone: Tone; icon: IconComponent } {
  if (findBlockingPayment(sale)) return { label: 'Checking', tone: 'warning', icon: RefreshCw };
  if (getPaidMinor(sale) > 0) return { label: 'Part paid', tone: 'accent', icon: Split };
  return {
    label: isSaleCashOnly(sale) ? 'Cash only' : 'Saved',
    tone: 'neutral',
    icon: CirclePause,
  };
}
