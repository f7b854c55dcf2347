import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import { HeaderAction } from '../../components/HeaderAction';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { formatCount } from '../../domain/text';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useShop } from '../../state/useShop';

/** The manager's header action, and the sheet of catalogue tools that it opens. */
export function CatalogueMenu(): ReactElement {
  const navigation = useNavigation();
  const { catalogueFiles } = useServices();
  const productCount = useShop((state) => state.products.length);
  const [isOpen, setIsOpen] = useState(false);
  // The sheet stays open, because iOS drops a share sheet that opens while a modal closes.
  const exportAction = useAction(() => catalogueFiles.exportCatalogue());

  function closeSheet(): void {
    setIsOpen(false);
    exportAction.clearError();
  }

  function openRoute(routeName: 'Categories' | 'CatalogueImport'): void {
    closeSheet();
    navigation.navigate(routeName);
  }

  const exportSubtitle =
    productCount === 0
      ? 'A blank sheet to fill in and import'
      : `${formatCount(productCount, 'product')}, for a spreadsheet`;
  return (
    <>
      <HeaderAction label="Manage" icon={Ellipsis} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title="Manage catalogue" onClose={closeSheet}>
        <View>
          <ListRow
            icon={Tags}
            title="Categories"
            subtitle="Add, rename and reorder"
            hasChevron
            onPress={() => openRoute('Categories')}
          />
          <Divider />
          <ListRow
            icon={FileUp}
            title="Import CSV"
            subtitle="From a spreadsheet or another till"
            hasChevron
            onPress={() => openRoute('CatalogueImport')}
          />
          <Divider />
          <ListRow
            icon={Share}
            title="Export CSV"
            subtitle={exportAction.isRunning ? 'Preparing the file…' : exportSubtitle}
            onPress={() => exportAction.run()}
          />
        </View>
        {exportAction.errorMessage && <Notice tone="danger" text={exportAction.errorMessage} />}
      </Sheet>
    </>
  );
}
