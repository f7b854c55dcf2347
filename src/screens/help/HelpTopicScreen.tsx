import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useBackButton } from '../shared/useBackButton';
import { ArticleSections } from './ArticleSections';
import { PAYMENT_TOPICS } from './paymentTopics';
import { SHOP_TOPICS } from './shopTopics';

export function HelpTopicScreen({ route }: ScreenProps<'HelpTopic'>): ReactElement {
  const backButton = useBackButton();
  const { topicId } = route.params;
  const topic = [...PAYMENT_TOPICS, ...SHOP_TOPICS].find(({ id }) => id === topicId);
  if (!topic) throw new Error(`No help topic has topicId "${topicId}".`);
  return (
    <Screen title={topic.title} leading={backButton}>
      <ArticleSections sections={topic.sections} />
    </Screen>
  );
}
