import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconComponent } from './IconComponent';
import { IconTile } from './IconTile';

interface MenuTileProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  onPress: () => void;
  tone?: Tone;
}

/** Two tiles fit on each line of a wrapping row with a gap of `spacing.grid`. */
export function MenuTile({ icon, title, subtitle, onPress, tone }: MenuTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Card onPress={onPress} accessibilityLabel={`${title}, ${subtitle}`} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="meta" tone="secondary">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: { flexGrow: 1, flexBasis: '40%', padding: spacing.gap },
}));
