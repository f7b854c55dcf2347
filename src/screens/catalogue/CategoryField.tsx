import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import { CategoryNameDialog } from './CategoryNameDialog';
import { NO_CATEGORY_LABEL } from './catalogueLabels';
import { useSortedCategories } from './useSortedCategories';

interface CategoryFieldProps {
  categoryName: string | null;
  onChange: (categoryName: string | null) => void;
}

export function CategoryField({ categoryName, onChange }: CategoryFieldProps): ReactElement {
  const categories = useSortedCategories();
  const [openModal, setOpenModal] = useState<'options' | 'name' | null>(null);

  return (
    <View style={styles.row}>
      <View style={styles.select}>
        <SelectField
          label="Category"
          value={categoryName}
          placeholder={NO_CATEGORY_LABEL}
          onPress={() => setOpenModal(categories.length > 0 ? 'options' : 'name')}
        />
      </View>
      <IconButton icon={Plus} label="New category" onPress={() => setOpenModal('name')} />
      <OptionSheet
        isVisible={openModal === 'options'}
        title="Category"
        options={[
          { value: null, label: NO_CATEGORY_LABEL },
          ...categories.map(({ name }) => ({ value: name, label: name })),
        ]}
        selectedValue={categoryName}
        onSelect={onChange}
        onClose={() => setOpenModal(null)}
      />
      {openModal === 'name' && (
        <CategoryNameDialog onAdded={onChange} onClose={() => setOpenModal(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  select: { flex: 1 },
});
