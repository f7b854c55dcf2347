import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { ROLE_LABELS, type Staff } from '../../domain/staff';
import type { StaffDetails } from '../../domain/staffRules';
import type { Form } from '../../state/useForm';
import { createStyles } from '../../theme/createStyles';

const ROLE_OPTIONS = (['cashier', 'manager'] as const).map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));

const ROLE_HINTS: Record<Staff['role'], string> = {
  cashier: 'Takes payments, runs their own shift and looks up sales.',
  manager: 'Can also refund, see reports, and change products, staff and settings.',
};

interface StaffDetailsFieldsProps {
  form: Form<StaffDetails, StaffDetails>;
  isLastManager?: boolean;
}

export function StaffDetailsFields({
  form,
  isLastManager = false,
}: StaffDetailsFieldsProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <TextField
        label="Name"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(name) => form.setValue('name', name)}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {isLastManager ? (
        <TextField
          label="Role"
          value={ROLE_LABELS.manager}
          hint="You’re the only manager who can sign in. Add another before you change your role or disable yourself."
          readOnly
        />
      ) : (
        <Field label="Role" hint={ROLE_HINTS[form.values.role]}>
          <SegmentedControl
            label="Role"
            options={ROLE_OPTIONS}
            value={form.values.role}
            onChange={(role) => form.setValue('role', role)}
          />
        </Field>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.gutter } }));
