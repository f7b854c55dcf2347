import { BackupScreen } from '../../screens/backup/BackupScreen';
import { BusinessDetailsScreen } from '../../screens/settings/BusinessDetailsScreen';
import { CurrencyScreen } from '../../screens/settings/CurrencyScreen';
import { DeleteDataScreen } from '../../screens/settings/DeleteDataScreen';
import { ReceiptFooterScreen } from '../../screens/settings/ReceiptFooterScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TaxRatesScreen } from '../../screens/settings/TaxRatesScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const SETTINGS_SCREENS: ScreenDefinitions = {
  Settings: { component: SettingsScreen, isManagerOnly: true },
  BusinessDetails: { component: BusinessDetailsScreen, isManagerOnly: true },
  Currency: { component: CurrencyScreen, isManagerOnly: true },
  TaxRates: { component: TaxRatesScreen, isManagerOnly: true },
  ReceiptFooter: { component: ReceiptFooterScreen, isManagerOnly: true },
  Backup: { component: BackupScreen, isManagerOnly: true },
  DeleteData: { component: DeleteDataScreen, isManagerOnly: true },
};
