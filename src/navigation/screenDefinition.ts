import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { RouteName, ScreenProps } from './routes';

export type ScreenDefinitions = {
  [Name in RouteName]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
    /** Anyone else sees a refusal that offers to switch user. */
    isManagerOnly?: boolean;
  };
};
