import type { ReactElement } from 'react';

import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { TextField } from '../../components/TextField';
import { MAX_REASON_LENGTH } from '../../domain/limits';

const COMMON_REASONS = ['Item returned', 'Wrong order', 'Faulty', 'Charged by mistake'];

interface RefundReasonFieldProps {
  reason: string;
  onChange: (reason: string) => void;
}

export function RefundReasonField({ reason, onChange }: RefundReasonFieldProps): ReactElement {
  return (
    <>
      <TextField
        label="Reason"
        placeholder="Type a reason or choose one"
        value={reason}
        onChangeText={onChange}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
      />
      <PillRow>
        {COMMON_REASONS.map((label) => (
          <Pill
            key={label}
            label={label}
            isSelected={label === reason}
            onPress={() => onChange(label)}
          />
        ))}
      </PillRow>
    </>
  );
}
