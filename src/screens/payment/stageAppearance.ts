import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link from 'lucide-react-native/icons/link';
import Nfc from 'lucide-react-native/icons/nfc';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

import type { IconComponent } from '../../components/IconComponent';
import type { Tone } from '../../theme/theme';
import type { PaymentStage } from './paymentStage';

interface StageAppearance {
  icon: IconComponent;
  tone: Tone;
  motion: 'none' | 'pulse' | 'pop';
  /** The current step of the progress bar. Omitted when the bar is hidden. */
  stepIndex?: number;
  /** The card below the status. */
  detail: 'terminal' | 'lookup' | 'card';
}

const IN_PROGRESS = { tone: 'accent', motion: 'pulse', detail: 'terminal' } as const;
const UNCERTAIN = { tone: 'warning', motion: 'pulse', detail: 'lookup' } as const;
const BLOCKED = { tone: 'warning', motion: 'none', detail: 'terminal' } as const;
const CLOSED = { tone: 'neutral', motion: 'none', detail: 'terminal' } as const;
const CHARGED = { tone: 'success', motion: 'pop', detail: 'card' } as const;

export const STAGE_APPEARANCES: Record<PaymentStage, StageAppearance> = {
  sending: { ...IN_PROGRESS, icon: Send, stepIndex: 0 },
  not_responding: { ...IN_PROGRESS, icon: WifiOff, tone: 'warning', stepIndex: 0 },
  waiting: { ...IN_PROGRESS, icon: Nfc, stepIndex: 1 },
  processing: { ...IN_PROGRESS, icon: Hourglass, stepIndex: 2 },
  processing_overdue: { ...UNCERTAIN, icon: Hourglass },
  declined: { icon: X, tone: 'danger', motion: 'pop', detail: 'terminal', stepIndex: 3 },
  cancelling: { ...IN_PROGRESS, icon: Ban },
  cancel_overdue: { ...UNCERTAIN, icon: Ban },
  checking: { ...UNCERTAIN, icon: RefreshCw },
  unlinked_unresolved: { ...BLOCKED, icon: Unlink },
  write_failed: { ...UNCERTAIN, icon: HardDrive },
  approved: { ...CHARGED, icon: Check, stepIndex: 3 },
  approved_after_cancel: { ...CHARGED, icon: Check },
  overpaid: { ...CHARGED, icon: TriangleAlert, tone: 'warning' },
  underpaid: { ...CHARGED, icon: TriangleAlert, tone: 'warning' },
  cancelled_by_cashier: { ...CLOSED, icon: Ban },
  cancelled_by_customer: { ...CLOSED, icon: Ban },
  expired: { ...CLOSED, icon: TimerOff },
  not_delivered: { ...CLOSED, icon: WifiOff },
  rejected: { ...BLOCKED, icon: TriangleAlert },
  unlinked: { ...BLOCKED, icon: Unlink },
  relinked: { ...CLOSED, icon: Link, tone: 'accent' },
};
