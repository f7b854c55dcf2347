import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { Sheet } from '../../components/Sheet';
import { formatDayRange, type DayRange } from '../../domain/dayRange';
import type { Day } from '../../domain/timestamp';
import { RangeCalendar } from './RangeCalendar';

interface DateRangeSheetProps {
  isVisible: boolean;
  /** The selection to begin with. */
  range: DayRange | null;
  /** Called on Apply, before `onClose`. */
  onSelect: (range: DayRange) => void;
  onClose: () => void;
  /** Pills above the calendar, such as "Last 7 days". Pressing one closes the sheet. */
  shortcuts: { label: string; isSelected: boolean; onPress: () => void }[];
}

export function DateRangeSheet({ isVisible, ...props }: DateRangeSheetProps): ReactElement | null {
  // Unmounting discards a selection that was not applied.
  return isVisible ? <VisibleDateRangeSheet {...props} /> : null;
}

/** The first tap selects one day, and a second extends it to a range. */
function VisibleDateRangeSheet({
  range,
  onSelect,
  onClose,
  shortcuts,
}: Omit<DateRangeSheetProps, 'isVisible'>): ReactElement {
  const [selection, setSelection] = useState(range);
  const [anchorDay, setAnchorDay] = useState<Day | null>(null);

  function selectDay(day: Day): void {
    const otherDay = anchorDay ?? day;
    setSelection(
      otherDay < day ? { firstDay: otherDay, lastDay: day } : { firstDay: day, lastDay: otherDay },
    );
    setAnchorDay(anchorDay === null ? day : null);
  }

  function applySelection(): void {
    if (selection) onSelect(selection);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title="Choose dates"
      onClose={onClose}
      footer={<Button label="Apply" isDisabled={selection === null} onPress={applySelection} />}
    >
      <PillRow>
        {shortcuts.map(({ label, isSelected, onPress }) => (
          <Pill
            key={label}
            label={label}
            isSelected={isSelected}
            onPress={() => {
              onPress();
              onClose();
            }}
          />
        ))}
      </PillRow>
      <RangeCalendar range={selection} onDayPress={selectDay} />
      <AppText tone={selection ? 'primary' : 'secondary'} align="center" aria-live="polite">
        {selection ? formatDayRange(selection) : 'Tap a day, or a first and a last day.'}
      </AppText>
    </Sheet>
  );
}
