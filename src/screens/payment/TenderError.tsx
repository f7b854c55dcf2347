import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { getErrorMessage, hasErrorCode } from '../../domain/AppError';
import { findSessionShift } from '../../services/access';
import { useShop } from '../../state/useShop';

export function TenderError({ error }: { error: unknown }): ReactElement | null {
  const navigation = useNavigation();
  const hasShift = useShop((state) => findSessionShift(state) !== undefined);
  const isShiftError = hasErrorCode(error, 'no_open_shift');
  if (error === null || (isShiftError && hasShift)) return null;
  const action = isShiftError
    ? { label: 'Open shift', onPress: () => navigation.navigate('OpenShift') }
    : undefined;
  return <Notice tone="danger" text={getErrorMessage(error)} action={action} />;
}
