import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { BadgeProps } from './Badge';
import type { IconComponent } from './IconComponent';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export interface OptionRowContent {
  label: string;
  subtitle?: string;
  icon?: IconComponent;
  badge?: BadgeProps;
}

interface OptionRowProps extends OptionRowContent {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  subtitle,
  icon,
  badge,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const { colors, sizes } = useTheme();
  const checkMark = (
    <View style={{ width: sizes.icon }}>
      {isSelected && <Check size={sizes.icon} color={colors.accent} />}
    </View>
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={label}
        titleTone={isSelected ? 'accent' : 'primary'}
        subtitle={subtitle}
        icon={icon}
        badge={badge}
        trailing={checkMark}
      />
    </Touchable>
  );
}
