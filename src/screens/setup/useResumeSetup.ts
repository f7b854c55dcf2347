import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { Business } from '../../domain/business';
import { listPairedTerminals } from '../../domain/terminal';
import type { RouteName } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';

/** A restored shop already has what these ask for. */
const NEW_SHOP_ROUTES: RouteName[] = ['SetupShop', 'SetupManager'];

/** The further routes for each step, so that Back works after a restart too. */
const RESUMED_ROUTES: Record<Business['setupStep'], RouteName[]> = {
  manager: [],
  recovery_code: ['SetupRecoveryCode'],
  account: ['LinkAccount'],
  terminal: ['LinkAccount', 'PairTerminal'],
  done: [],
};

/** Opens the first incomplete step of Setup, on mounting and whenever the result is called. */
export function useResumeSetup(): () => void {
  const { setup, context } = useServices();
  const navigation = useNavigation();
  const { name: routeName, key: routeKey } = useRoute();

  const resumeSetup = useCallback(() => {
    const { business, terminals } = context.store.getState();
    if (!business) return;
    const resumedRoutes = [
      ...(business.restoredAt ? [] : NEW_SHOP_ROUTES),
      ...RESUMED_ROUTES[business.setupStep],
    ].map((name) => ({ name }));
    const routes = [{ name: routeName, key: routeKey }, ...resumedRoutes];
    const openStep = (): void =>
      navigation.dispatch(CommonActions.reset({ index: resumedRoutes.length, routes }));

    // A paired terminal completes the last step. If that cannot be saved, the step offers to skip.
    if (business.setupStep === 'terminal' && listPairedTerminals(terminals).length > 0)
      setup.finishSetup().catch(openStep);
    else openStep();
  }, [setup, context, navigation, routeName, routeKey]);
  useEffect(resumeSetup, [resumeSetup]);
  return resumeSetup;
}
