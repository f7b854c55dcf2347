import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { Sheet } from '../../components/Sheet';
import { formatDayRange, type DayRange } from '../../domain/dayRange';
import type { Day } from '../../domain/timestamp';
import { RangeCalendar } from './RangeCalendar';

interface DateRangePickerProps {
  /** The selection to begin with. */
  range: DayRange | null;
  /** Called on Apply. The caller closes the sheet. */
  onSelect: (range: DayRange) => void;
}

interface DateRangeSheetProps extends DateRangePickerProps {
  isVisible: boolean;
  onClose: () => void;
  /** Pills above the calendar, such as "Last 7 days". Pressing one closes the sheet. */
  shortcuts: { label: string; isSelected: boolean; onPress: () => void }[];
}

/** Calls `onSelect` and then `onClose` on Apply. */
export function DateRangeSheet({
  isVisible,
  onClose,
  range,
  onSelect,
  shortcuts,
}: DateRangeSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Choose dates" onClose={onClose}>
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
      <DateRangePicker
        range={range}
        onSelect={(selectedRange) => {
          onSelect(selectedRange);
          onClose();
        }}
      />
    </Sheet>
  );
}

/** The sheet's body. The first tap selects one day, and a second extends it to a range. */
function DateRangePicker({ range, onSelect }: DateRangePickerProps): ReactElement {
  const [selection, setSelection] = useState(range);
  const [anchorDay, setAnchorDay] = useState<Day | null>(null);

  function selectDay(day: Day): void {
    const otherDay = anchorDay ?? day;
    setSelection(
      otherDay < day ? { firstDay: otherDay, lastDay: day } : { firstDay: day, lastDay: otherDay },
    );
    setAnchorDay(anchorDay === null ? day : null);
  }

  return (
    <>
      <RangeCalendar range={selection} onDayPress={selectDay} />
      <AppText tone={selection ? 'primary' : 'secondary'} align="center" aria-live="polite">
        {selection ? formatDayRange(selection) : 'Tap a day, or a first and a last day.'}
      </AppText>
      <Button
        label="Apply"
        isDisabled={selection === null}
        onPress={() => selection && onSelect(selection)}
      />
    </>
  );
}
