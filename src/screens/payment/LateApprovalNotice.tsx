import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';

export function LateApprovalNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      title="The card went through after all"
      text="Don’t take that payment again. Hand back any cash given for it."
    />
  );
}
