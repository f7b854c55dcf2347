import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { useServices } from '../../state/ServicesProvider';
import { createStyles } from '../../theme/createStyles';
import { useBackButton } from '../shared/useBackButton';
import { ArticleSections, type ArticleSection } from './ArticleSections';

const SECTIONS: readonly ArticleSection[] = [
  {
    title: 'A till for your card terminal',
    paragraphs: [
      'Ring up a sale and the amount appears on your terminal, with nothing to retype. Tillway also looks after cash, receipts, refunds, shifts and reports.',
    ],
  },
  {
    title: 'Card payments',
    paragraphs: [
      'Square processes them, under your own Square account. For fees, payouts, disputes or a faulty terminal, contact Square. Tillway is not made or endorsed by Square.',
    ],
  },
  {
    title: 'Credits',
    paragraphs: [
      'Built with React Native and Expo. The typeface is Inter, and the icons are from Lucide.',
    ],
  },
];

export function AboutScreen(): ReactElement {
  const styles = useStyles();
  const { deviceInfo } = useServices().context;
  return (
    <Screen title="About" leading={useBackButton()}>
      <View style={styles.brand}>
        <Logo />
        <AppText variant="headline" style={styles.name}>
          Tillway
        </AppText>
        <AppText variant="meta" tone="secondary" selectable>
          Version {deviceInfo.appVersion}
        </AppText>
      </View>
      <ArticleSections sections={SECTIONS} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  brand: { alignItems: 'center', paddingVertical: spacing.gutter },
  name: { marginTop: spacing.gap },
}));
