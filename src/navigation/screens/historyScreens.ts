import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { SaleDetailScreen } from '../../screens/history/SaleDetailScreen';
import { AttentionScreen } from '../../screens/refunds/AttentionScreen';
import { RefundResultScreen } from '../../screens/refunds/RefundResultScreen';
import { RefundScreen } from '../../screens/refunds/RefundScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const HISTORY_SCREENS: ScreenDefinitions = {
  History: { component: HistoryScreen },
  SaleDetail: { component: SaleDetailScreen },
  Refund: { component: RefundScreen, isManagerOnly: true },
  RefundResult: { component: RefundResultScreen },
  Attention: { component: AttentionScreen },
};
