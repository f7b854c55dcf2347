import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StatusHalo } from '../../components/StatusHalo';
import { SummaryRow } from '../../components/SummaryRow';
import type { ImportPlan } from '../../domain/catalogueImport';
import { formatInteger } from '../../domain/text';
import { createStyles } from '../../theme/createStyles';

interface ImportResultStepProps {
  result: ImportPlan;
  onDone: () => void;
}

export function ImportResultStep({ result, onDone }: ImportResultStepProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen footer={<Button label="View catalogue" onPress={onDone} />}>
      <View style={styles.header}>
        <StatusHalo icon={Check} tone="success" motion="pop" />
        <AppText role="heading" variant="headline" align="center">
          Import complete
        </AppText>
      </View>
      <Card>
        <SummaryRow label="New" value={formatInteger(result.added.length)} />
        <SummaryRow label="Updated" value={formatInteger(result.updated.length)} />
        <SummaryRow label="Unchanged" value={formatInteger(result.unchanged.length)} />
        <SummaryRow label="Skipped" value={formatInteger(result.skipped.length)} />
      </Card>
      {result.skipped.length > 0 && (
        <Notice text="To add the skipped rows, correct them and import the file again. Nothing will be added twice." />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.lg },
}));
