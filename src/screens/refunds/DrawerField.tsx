import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import { getStaffName } from '../../domain/staff';
import { useShop, useToday } from '../../state/useShop';
import { formatShiftTime } from '../shifts/shiftLabels';

/** Renders nothing when the user's own drawer is the only one open. */
export function DrawerField({
  shiftId,
  onChange,
}: {
  shiftId: string | null;
  onChange: (shiftId: string) => void;
}): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const staff = useShop((state) => state.staff);
  const openShifts = useShop((state) => state.openShifts);
  const hasOwnShift = useShop(({ session }) => Boolean(session?.shiftId));
  const [isChoosing, setIsChoosing] = useState(false);

  if (openShifts.length === 0) {
    return (
      <Notice
        tone="warning"
        text="Cash is paid from a shift’s drawer, and no shift is open."
        action={{ label: 'Open a shift', onPress: () => navigation.navigate('OpenShift') }}
      />
    );
  }
  if (hasOwnShift && openShifts.length === 1) return null;

  const options = openShifts.map(({ id, staffId, openedAt }) => ({
    value: id,
    label: `${getStaffName(staff, staffId)}’s drawer`,
    subtitle: `Open since ${formatShiftTime(openedAt, today)}`,
  }));
  return (
    <>
      <SelectField
        label="Pay the cash from"
        placeholder="Choose a drawer"
        value={options.find(({ value }) => value === shiftId)?.label ?? null}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title="Pay the cash from"
        options={options}
        selectedValue={shiftId ?? undefined}
        onSelect={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
