import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, type TextTone } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { ImportPlan } from '../../domain/catalogueImport';
import { formatInteger } from '../../domain/text';
import { createStyles } from '../../theme/createStyles';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';
import { IMPORT_OUTCOMES, type ImportOutcome } from './importLabels';

const TABS: Record<ImportOutcome, { label: string; tone: TextTone }> = {
  added: { label: 'New', tone: 'success' },
  updated: { label: 'Updated', tone: 'accent' },
  unchanged: { label: 'Unchanged', tone: 'primary' },
  skipped: { label: 'Skipped', tone: 'warning' },
};

interface OutcomeTabsProps {
  plan: ImportPlan;
  selectedOutcome: ImportOutcome;
  onSelect: (outcome: ImportOutcome) => void;
}

export function OutcomeTabs({ plan, selectedOutcome, onSelect }: OutcomeTabsProps): ReactElement {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View role="radiogroup" aria-label="Rows to show" style={styles.row}>
      {IMPORT_OUTCOMES.map((outcome) => {
        const { label, tone } = TABS[outcome];
        const rowCount = plan[outcome].length;
        const isSelected = outcome === selectedOutcome;
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-label={`${label}: ${formatInteger(rowCount)}`}
            aria-checked={isSelected}
            disabled={rowCount === 0}
            onPress={() => onSelect(outcome)}
            style={[styles.tab, isNarrowWindow && styles.halfWidth, isSelected && styles.selected]}
          >
            <AppText
              isTabular
              variant="figure"
              align="center"
              tone={rowCount > 0 ? tone : 'secondary'}
            >
              {formatInteger(rowCount)}
            </AppText>
            <AppText variant="caption" align="center" tone={isSelected ? 'primary' : 'secondary'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tab: {
    flexGrow: 1,
    paddingHorizontal: 6,
    paddingVertical: spacing.grid,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    minWidth: 60,
  },
  halfWidth: { flexBasis: '40%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
}));
