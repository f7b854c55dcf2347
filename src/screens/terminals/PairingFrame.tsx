import type { ComponentProps, ReactElement } from 'react';

import { SetupFrame } from '../setup/SetupFrame';

export function PairingFrame(
  props: Omit<ComponentProps<typeof SetupFrame>, 'step' | 'title'>,
): ReactElement {
  return <SetupFrame step="Terminal" title="Pair terminal" isSkippable {...props} />;
}
