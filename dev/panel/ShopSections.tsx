import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { SAMPLE_RECOVERY_CODE, SAMPLE_STAFF } from '../sampleShop/sampleRecords';
import type { Simulator } from '../simulator/Simulator';
import { PanelButton, PanelSection } from './PanelControls';
import { panelText } from './panelTheme';

const CURRENCIES = ['EUR', 'GBP', 'USD', 'JPY'];
const LARGE_SHOP = { saleCount: 100_000, productCount: 10_000 };

function LoginRow({ label, secret }: { label: string; secret: string }): ReactElement {
  return (
    <View style={styles.loginRow}>
      <Text style={panelText.body}>{label}</Text>
      <Text selectable style={panelText.title}>
        {secret}
      </Text>
    </View>
  );
}

export function LoginsSection(): ReactElement {
  return (
    <PanelSection title="Sample shop logins">
      {SAMPLE_STAFF.map(({ name, role, pin }) => (
        <LoginRow key={name} label={`${name} · ${role}`} secret={pin} />
      ))}
      <LoginRow label="Recovery code" secret={SAMPLE_RECOVERY_CODE} />
    </PanelSection>
  );
}

export function ResetSections({ simulator }: { simulator: Simulator }): ReactElement {
  const accountCurrency = useStore(simulator.status, (status) => status.terminalSettings.currency);

  return (
    <>
      <PanelSection title="Account currency (kept by a reset)">
        {CURRENCIES.map((currency) => (
          <PanelButton
            key={currency}
            label={currency}
            isSelected={currency === accountCurrency}
            onPress={() => simulator.terminal.configure({ currency })}
          />
        ))}
      </PanelSection>
      <PanelSection title="Start again">
        <PanelButton label="Restart the app" onPress={() => simulator.restart()} />
        <PanelButton
          label="Fresh install"
          onPress={() => void simulator.reset({ shop: 'fresh' })}
        />
        <PanelButton label="Sample shop" onPress={() => void simulator.reset()} />
        <PanelButton label="Large shop" onPress={() => void simulator.reset(LARGE_SHOP)} />
      </PanelSection>
    </>
  );
}

const styles = StyleSheet.create({
  loginRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
