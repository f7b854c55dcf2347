import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { Staff } from '../../domain/staff';
import { createStaffDetailsSchema, isLastManager } from '../../domain/staffRules';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';
import { useShop } from '../../state/useShop';
import { useBackButton } from '../shared/useBackButton';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { StaffAccessCard } from './StaffAccessCard';
import { StaffDetailsFields } from './StaffDetailsFields';

interface EditStaffFormProps {
  member: Staff;
  /** True after a PIN reset that began on this form. */
  isPinChanged: boolean;
}

export function EditStaffForm({ member, isPinChanged }: EditStaffFormProps): ReactElement {
  const services = useServices();
  const backButton = useBackButton();
  const staff = useShop((state) => state.staff);
  const isSelf = useShop(({ session }) => session?.staffId === member.id);
  const isOnlyManager = isLastManager(staff, member.id);
  const form = useForm(createStaffDetailsSchema(staff, member.id), {
    name: member.name,
    role: member.role,
  });
  const guard = useUnsavedChangesGuard(form.isDirty);
  const [isConfirmingDemotion, setIsConfirmingDemotion] = useState(false);
  const save = useAction(async () => {
    setIsConfirmingDemotion(false);
    await services.staff.updateDetails(member.id, form.values);
    guard.leaveScreen();
  });

  function submitForm(): void {
    const details = form.validate();
    if (!details) return;
    if (isSelf && details.role === 'cashier') setIsConfirmingDemotion(true);
    else save.run();
  }

  return (
    <Screen
      title={member.name}
      leading={backButton}
      footer={
        <>
          {save.errorMessage ? <Notice tone="danger" text={save.errorMessage} /> : null}
          <Button label="Save" isLoading={save.isRunning} onPress={submitForm} />
        </>
      }
    >
      {isPinChanged && <Notice tone="success" text="The new PIN is saved." />}
      {!member.active && (
        <Notice tone="neutral" text="This person is disabled and can’t sign in." />
      )}
      <StaffDetailsFields form={form} isLastManager={isOnlyManager} />
      <StaffAccessCard member={member} isSelf={isSelf} isLastManager={isOnlyManager} />
      <ConfirmDialog
        isVisible={isConfirmingDemotion}
        title="Make yourself a cashier?"
        message="You’ll be signed out, and only another manager can change your role back."
        confirmLabel="Make me a cashier"
        isDestructive
        onConfirm={() => save.run()}
        onCancel={() => setIsConfirmingDemotion(false)}
      />
      {guard.dialog}
    </Screen>
  );
}
