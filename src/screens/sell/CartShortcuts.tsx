import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Percent from 'lucide-react-native/icons/percent';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../../components/ErrorText';
import { Pill } from '../../components/Pill';
import { getDueMinor, isSaleEditable, type Sale } from '../../domain/sale';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useShiftGuard } from './useShiftGuard';

interface CartShortcutsProps {
  sale: Sale;
  onDiscountPress: () => void;
}

export function CartShortcuts({ sale, onDiscountPress }: CartShortcutsProps): ReactElement {
  const navigation = useNavigation();
  const { cart } = useServices();
  const runInShift = useShiftGuard();
  const saveForLater = useAction(() => cart.saveForLater());
  const canSplit = !sale.isCashOnly && getDueMinor(sale) > 1;

  return (
    <View>
      <View style={styles.pills}>
        {isSaleEditable(sale) && <Pill label="Discount" icon={Percent} onPress={onDiscountPress} />}
        <Pill label="Save for later" icon={CirclePause} onPress={() => saveForLater.run()} />
        {canSplit && (
          <Pill
            label="Split"
            icon={Split}
            onPress={() => runInShift(() => navigation.navigate('Split'))}
          />
        )}
      </View>
      {saveForLater.errorMessage ? <ErrorText>{saveForLater.errorMessage}</ErrorText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
