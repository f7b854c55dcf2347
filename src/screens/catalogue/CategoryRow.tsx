import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '../../components/IconButton';
import { InitialsTile } from '../../components/InitialsTile';
import { ListRow } from '../../components/ListRow';
import type { Category } from '../../domain/product';
import { formatCount } from '../../domain/text';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

interface CategoryRowProps {
  category: Category;
  index: number;
  categoryCount: number;
  productCount: number;
  onMove: (targetIndex: number) => void;
  onRename: () => void;
  onDelete: () => void;
}

export function CategoryRow({
  category,
  index,
  categoryCount,
  productCount,
  onMove,
  onRename,
  onDelete,
}: CategoryRowProps): ReactElement {
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const moves = [
    { name: 'moveUp', label: 'Move up', targetIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', targetIndex: index + 1 },
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < categoryCount);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move) onMove(move.targetIndex);
  }

  return (
    <View style={styles.card}>
      <Pressable
        role="button"
        aria-label={`Reorder ${category.name}, ${index + 1} of ${categoryCount}`}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAction}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <GripVertical size={sizes.icon} color={colors.textSecondary} />
      </Pressable>
      <View style={styles.content}>
        <ListRow
          leading={<InitialsTile name={category.name} categoryIndex={index} />}
          title={category.name}
          subtitle={formatCount(productCount, 'product')}
          accessibilityLabel={`Rename ${category.name}`}
          onPress={onRename}
          trailing={
            <IconButton
              icon={Trash}
              iconSize={sizes.icon}
              label={`Delete ${category.name}`}
              tone="neutral"
              onPress={onDelete}
            />
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    flexDirection: 'row',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
}));
