import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';

export function ImportIntroduction(): ReactElement {
  return (
    <>
      <Card isDivided>
        <ListRow
          icon={FileSpreadsheet}
          title="Your own spreadsheet"
          subtitle="Head the columns Name and Price. SKU, Category, Tax rate and Active are optional. Save it as “CSV UTF-8”."
        />
        <ListRow
          icon={Store}
          title="Square, Loyverse or Shopify"
          subtitle="Export your items as CSV and choose that file as it is. Each variation becomes a product."
        />
        <ListRow
          icon={RefreshCw}
          title="Changing many prices"
          subtitle="Export from Tillway, edit the file and import it. Products are matched by SKU, then by name."
        />
      </Card>
      <Notice text="You review everything before it is saved. An import never deletes a product." />
    </>
  );
}
