import { AboutScreen } from '../../screens/help/AboutScreen';
import { HelpScreen } from '../../screens/help/HelpScreen';
import { HelpTopicScreen } from '../../screens/help/HelpTopicScreen';
import { PrivacyScreen } from '../../screens/help/PrivacyScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const HELP_SCREENS: ScreenDefinitions = {
  Help: { component: HelpScreen },
  HelpTopic: { component: HelpTopicScreen },
  About: { component: AboutScreen },
  Privacy: { component: PrivacyScreen },
};
