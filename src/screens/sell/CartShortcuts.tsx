import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Percent from 'lucide-react-native/icons/percent';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../../components/ErrorText';
import { Pill } from '../../components/Pill';
import { getDueMinor, isSaleEditable, isSaleCashOnly, type Sale } from '../../domain/sale';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useUnscaledWidth } from '../../theme/useUnscaledWidth';
import { useShiftGuard } from './useShiftGuard';

interface CartShortcutsProps {
  sale: Sale;
  onDiscountPress: () => void;
}

/** Below this width, in unscaled points, the three pills fit on one row only without their icons. */
const ICONS_MIN_WIDTH = 360;

export function CartShortcuts({ sale, onDiscountPress }: CartShortcutsProps): ReactElement {
  const navigation = useNavigation();
  const { cart } = useServices();
  const runInShift = useShiftGuard();
  const saveForLater = useAction(() => cart.saveForLater());
  const canSplit = !isSaleCashOnly(sale) && getDueMinor(sale) > 1;
  const hasIcons = useUnscaledWidth() >= ICONS_MIN_WIDTH;

  return (
    <View>
      <View style={styles.pills}>
        {isSaleEditable(sale) && (
          <Pill label="Discount" icon={hasIcons ? Percent : undefined} onPress={onDiscountPress} />
        )}
        <Pill
          label="Save for later"
          icon={hasIcons ? CirclePause : undefined}
          onPress={() => saveForLater.run()}
        />
        {canSplit && (
          <Pill
            label="Split"
            icon={hasIcons ? Split : undefined}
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
