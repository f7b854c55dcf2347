import type { ConfigContext, ExpoConfig } from 'expo/config';

/**
 * Extends `app.json`. iOS has one Info.plist for debug and release builds, so cleartext access to
 * the development server is granted only when `APP_VARIANT` is `development`.
 */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const NSAppTransportSecurity = {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: process.env.APP_VARIANT === 'development',
  };
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, NSAppTransportSecurity } },
  };
}
