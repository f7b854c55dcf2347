import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { getErrorMessage, hasErrorCode } from '../../domain/AppError';

export function TenderError({ error }: { error: unknown }): ReactElement | null {
  const navigation = useNavigation();
  if (error === null) return null;
  const action = hasErrorCode(error, 'no_open_shift')
    ? { label: 'Open shift', onPress: () => navigation.navigate('OpenShift') }
    : undefined;
  return <Notice tone="danger" text={getErrorMessage(error)} action={action} />;
}
