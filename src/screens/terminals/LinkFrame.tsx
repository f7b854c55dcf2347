import type { ReactElement, ReactNode } from 'react';

import { SetupFrame } from '../setup/SetupFrame';

interface LinkFrameProps {
  headline?: string;
  errorMessage: string | null;
  footer: ReactNode;
  children: ReactNode;
}

export function LinkFrame(props: LinkFrameProps): ReactElement {
  return <SetupFrame step="Account" title="Link account" isSkippable {...props} />;
}
