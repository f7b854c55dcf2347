import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useBackButton } from '../shared/useBackButton';
import type { HelpTopic } from './HelpTopic';
import { PAYMENT_TOPICS } from './paymentTopics';
import { SHOP_TOPICS } from './shopTopics';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  function renderTopicRow({ id, icon, iconTone, title, summary }: HelpTopic): ReactElement {
    return (
      <ListRow
        key={id}
        icon={icon}
        iconTone={iconTone}
        title={title}
        subtitle={summary}
        hasChevron
        onPress={() => navigation.navigate('HelpTopic', { topicId: id })}
      />
    );
  }

  return (
    <Screen title="Help" leading={useBackButton()}>
      <Card isDivided title="At the till">
        {PAYMENT_TOPICS.map(renderTopicRow)}
      </Card>
      <Card isDivided title="Running the shop">
        {SHOP_TOPICS.map(renderTopicRow)}
      </Card>
      <Card isDivided>
        <ListRow
          icon={ShieldCheck}
          iconTone="neutral"
          title="Privacy"
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Info}
          iconTone="neutral"
          title="About Tillway"
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
