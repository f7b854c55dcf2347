import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { createStaffDetailsSchema, type StaffDetails } from '../../domain/staffRules';
import { getFirstName } from '../../domain/text';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';
import { useShop } from '../../state/useShop';
import { NewPinEntry } from '../shared/NewPinEntry';
import { useBackButton } from '../shared/useBackButton';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { StaffDetailsFields } from './StaffDetailsFields';

const INITIAL_DETAILS: StaffDetails = { name: '', role: 'cashier' };

export function AddStaffForm(): ReactElement {
  const services = useServices();
  const backButton = useBackButton();
  const form = useForm(createStaffDetailsSchema(useShop(({ staff }) => staff)), INITIAL_DETAILS);
  const guard = useUnsavedChangesGuard(form.isDirty);
  const [validDetails, setValidDetails] = useState<StaffDetails | null>(null);
  const addStaff = useAction(async (details: StaffDetails, pin: string) => {
    await services.staff.addStaff(details, pin);
    guard.leaveScreen();
  });

  if (validDetails) {
    return (
      <Screen
        title={`PIN for ${getFirstName(validDetails.name)}`}
        leading={{ kind: 'back', onPress: () => setValidDetails(null) }}
      >
        <NewPinEntry
          onComplete={(pin) => addStaff.run(validDetails, pin)}
          error={addStaff.errorMessage}
        />
        {guard.dialog}
      </Screen>
    );
  }

  return (
    <Screen
      title="Add a person"
      leading={backButton}
      footer={<Button label="Choose a PIN" onPress={() => setValidDetails(form.validate())} />}
    >
      <StaffDetailsFields form={form} />
      {guard.dialog}
    </Screen>
  );
}
