import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { useShop } from '../../state/useShop';
import { AddStaffForm } from './AddStaffForm';
import { EditStaffForm } from './EditStaffForm';

export function StaffEditorScreen({ route }: ScreenProps<'StaffEditor'>): ReactElement {
  const member = useShop(({ staff }) => staff.find(({ id }) => id === route.params?.staffId));
  if (!member) return <AddStaffForm />;
  return <EditStaffForm member={member} isPinChanged={route.params?.isPinChanged ?? false} />;
}
