import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import type { Printout } from '../../documents/printout';
import type { PrintoutFormat } from '../../services/DocumentService';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';

export function ShareButtons({ createPrintout }: { createPrintout: () => Printout }): ReactElement {
  const { documents } = useServices();
  const share = useAction((format: PrintoutFormat) =>
    documents.sharePrintout(createPrintout(), format),
  );

  return (
    <>
      {share.errorMessage && <Notice tone="danger" text={share.errorMessage} />}
      <ButtonRow>
        <Button variant="secondary" icon={Share} label="Text" onPress={() => share.run('text')} />
        <Button variant="secondary" icon={FileText} label="PDF" onPress={() => share.run('pdf')} />
        <Button
          variant="secondary"
          icon={Printer}
          label="Print"
          onPress={() => share.run('print')}
        />
      </ButtonRow>
    </>
  );
}
