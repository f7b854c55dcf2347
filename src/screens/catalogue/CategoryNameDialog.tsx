import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextField } from '../../components/TextField';
import { createCategoryFormSchema } from '../../domain/catalogueForms';
import type { Category } from '../../domain/product';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';
import { useShop } from '../../state/useShop';

interface CategoryNameDialogProps {
  /** Omit it to add a category. */
  category?: Category;
  onAdded?: (name: string) => void;
  onClose: () => void;
}

/** Mount it to open it, so that each opening starts with a new form. */
export function CategoryNameDialog({
  category,
  onAdded,
  onClose,
}: CategoryNameDialogProps): ReactElement {
  const { catalogue } = useServices();
  const categories = useShop((state) => state.categories);
  const form = useForm(createCategoryFormSchema(categories, category?.id), {
    name: category?.name ?? '',
  });
  const save = useAction(async () => {
    const fields = form.validate();
    if (!fields) return;
    if (category) {
      await catalogue.renameCategory(category.id, fields.name);
    } else {
      await catalogue.addCategory(fields.name);
      onAdded?.(fields.name);
    }
    onClose();
  });

  return (
    <ConfirmDialog
      isVisible
      title={category ? 'Rename category' : 'New category'}
      confirmLabel="Save category"
      isLoading={save.isRunning}
      error={save.errorMessage}
      onConfirm={save.run}
      onCancel={onClose}
    >
      <TextField
        label="Category name"
        value={form.values.name}
        error={save.isRunning ? null : form.errors.name}
        autoFocus
        returnKeyType="done"
        onChangeText={(name) => form.setValue('name', name)}
        onSubmitEditing={() => save.run()}
      />
    </ConfirmDialog>
  );
}
