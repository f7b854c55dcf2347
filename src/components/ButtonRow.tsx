import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

interface ButtonRowProps {
  children: ReactNode;
  /** `wideLast` gives the remaining width to the last button, the main action. */
  layout?: 'equal' | 'wideLast';
}

export function ButtonRow({ children, layout = 'equal' }: ButtonRowProps): ReactElement {
  const styles = useStyles();
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => {
        const isNarrow = layout === 'wideLast' && index < buttons.length - 1;
        return (
          <View key={button.key} style={isNarrow ? styles.narrow : styles.wide}>
            {button}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.grid },
  narrow: { minWidth: '30%' },
  wide: { flex: 1 },
}));
