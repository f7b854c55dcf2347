import Archive from 'lucide-react-native/icons/archive';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import Coins from 'lucide-react-native/icons/coins';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Business } from '../../domain/business';
import { formatCurrencyName } from '../../domain/shopCurrencies';
import { listPairedTerminals } from '../../domain/terminal';
import { formatCount } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useBusiness, useShop } from '../../state/useShop';
import { useBackButton } from '../shared/useBackButton';
import { useBackupSummary } from './useBackupSummary';

type NavigationProps = Pick<ScreenProps<'Settings'>, 'navigation'>;

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useServices().context.deviceInfo;
  const backupSummary = useBackupSummary();
  return (
    <Screen title="Settings" leading={useBackButton()}>
      <ShopCard navigation={navigation} />
      <TillCard navigation={navigation} />
      <AppearanceCard />
      <Card title="Data and app" isDivided>
        <ListRow
          icon={Archive}
          title="Backup"
          subtitle={backupSummary}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          subtitle="What stays on this device"
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Info}
          title="About"
          subtitle={`Tillway ${appVersion}`}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <Card tone="danger" isDivided>
        <ListRow
          icon={Trash}
          iconTone="danger"
          title="Delete all local data"
          titleTone="danger"
          subtitle="Erase this shop and start again"
          hasChevron
          onPress={() => navigation.navigate('DeleteData')}
        />
      </Card>
    </Screen>
  );
}

function ShopCard({ navigation }: NavigationProps): ReactElement {
  const { name, currency, isCurrencyLocked, taxRatesPct, defaultTaxRatePct, receiptFooter } =
    useBusiness();
  return (
    <Card title="Shop" isDivided>
      <ListRow
        icon={Store}
        title="Business details"
        subtitle={name}
        hasChevron
        onPress={() => navigation.navigate('BusinessDetails')}
      />
      <ListRow
        icon={Coins}
        title="Currency"
        subtitle={formatCurrencyName(currency)}
        badge={isCurrencyLocked ? { label: 'Fixed', icon: Lock } : undefined}
        hasChevron
        onPress={() => navigation.navigate('Currency')}
      />
      <ListRow
        icon={Percent}
        title="Tax rates"
        subtitle={`${formatCount(taxRatesPct.length, 'rate')} · ${defaultTaxRatePct}% by default`}
        hasChevron
        onPress={() => navigation.navigate('TaxRates')}
      />
      <ListRow
        icon={ReceiptText}
        title="Receipt footer"
        subtitle={receiptFooter || 'None'}
        hasChevron
        onPress={() => navigation.navigate('ReceiptFooter')}
      />
    </Card>
  );
}

function TillCard({ navigation }: NavigationProps): ReactElement {
  const { linkedAt, accountName, locationName } = useBusiness();
  const terminalCount = useShop(({ terminals }) => listPairedTerminals(terminals).length);
  const staffCount = useShop(({ staff }) => staff.filter(({ active }) => active).length);
  return (
    <Card title="Till" isDivided>
      <ListRow
        icon={SmartphoneNfc}
        title="Terminals"
        subtitle={terminalCount === 0 ? 'None paired' : `${terminalCount} paired`}
        hasChevron
        onPress={() => navigation.navigate('Terminals')}
      />
      <ListRow
        icon={Landmark}
        title="Terminal account"
        subtitle={linkedAt ? `${accountName} · ${locationName}` : 'Needed to take cards'}
        badge={linkedAt ? undefined : { label: 'Not linked', tone: 'warning' }}
        hasChevron
        onPress={() => navigation.navigate('Account')}
      />
      <ListRow
        icon={Users}
        title="Staff"
        subtitle={formatCount(staffCount, 'person', 'people')}
        hasChevron
        onPress={() => navigation.navigate('Staff')}
      />
    </Card>
  );
}

function AppearanceCard(): ReactElement {
  const { settings } = useServices();
  const { appearance } = useBusiness();
  const change = useAction((value: Business['appearance']) => settings.setAppearance(value));
  return (
    <Card title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={change.run}
      />
      {change.errorMessage ? <ErrorText>{change.errorMessage}</ErrorText> : null}
    </Card>
  );
}
