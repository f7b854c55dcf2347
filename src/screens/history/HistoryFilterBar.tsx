import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { OptionSheet } from '../../components/OptionSheet';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { formatDayRange, isSameRange, shiftDay, type DayRange } from '../../domain/dayRange';
import { isFilterEmpty, type HistoryFilter, type HistoryStatus } from '../../domain/historyFilter';
import { PAYMENT_METHOD_LABELS, paymentMethodSchema } from '../../domain/payment';
import type { Day } from '../../domain/timestamp';
import { useShop, useToday } from '../../state/useShop';
import { DateRangeSheet } from '../shared/DateRangeSheet';
import { CLOSED_SALE_BADGES } from './saleStatusBadges';

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange: (changes: Partial<HistoryFilter>) => void;
  onClear: () => void;
}

interface Option<Value> {
  value: Value;
  label: string;
}

const STATUS_OPTIONS: Option<HistoryStatus>[] = [
  ...(['paid', 'partially_refunded', 'refunded', 'voided'] as const).map((value) => ({
    value,
    label: CLOSED_SALE_BADGES[value].label,
  })),
  { value: 'open', label: 'Open' },
];

const METHOD_OPTIONS = paymentMethodSchema.options.map((value) => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));

export function HistoryFilterBar({
  filter,
  onChange,
  onClear,
}: HistoryFilterBarProps): ReactElement {
  const staff = useShop((state) => state.staff);
  return (
    <PillRow>
      {!isFilterEmpty({ ...filter, searchText: '' }) && (
        <Pill icon={X} isIconOnly label="Clear filters" onPress={onClear} />
      )}
      <DateFilter range={filter.range} onChange={(range) => onChange({ range })} />
      <OptionFilter
        name="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <OptionFilter
        name="Cashier"
        options={staff.map(({ id, name }) => ({ value: id, label: name }))}
        value={filter.staffId}
        onChange={(staffId) => onChange({ staffId })}
      />
      <OptionFilter
        name="Method"
        options={METHOD_OPTIONS}
        value={filter.method}
        onChange={(method) => onChange({ method })}
      />
    </PillRow>
  );
}

function OptionFilter<Value extends string>({
  name,
  options,
  value,
  onChange,
}: {
  name: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Pill
        hasDropdown
        label={selectedLabel ?? name}
        accessibilityLabel={selectedLabel ? `${name}: ${selectedLabel}` : name}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isVisible={isOpen}
        title={name}
        options={[{ value: null, label: `Any ${name.toLowerCase()}` }, ...options]}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function DateFilter({
  range,
  onChange,
}: {
  range: DayRange | null;
  onChange: (range: DayRange | null) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const shortcuts = listDateShortcuts(useToday());
  const selectedShortcut = shortcuts.find(({ value }) => isSameRange(value, range));
  const selectedLabel = range && (selectedShortcut?.label ?? formatDayRange(range));
  return (
    <>
      <Pill
        hasDropdown
        label={selectedLabel ?? 'Date'}
        accessibilityLabel={selectedLabel ? `Date: ${selectedLabel}` : 'Date'}
        isSelected={range !== null}
        onPress={() => setIsOpen(true)}
      />
      <DateRangeSheet
        isVisible={isOpen}
        range={range}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
        shortcuts={shortcuts.map((shortcut) => ({
          label: shortcut.label,
          isSelected: shortcut === selectedShortcut,
          onPress: () => onChange(shortcut.value),
        }))}
      />
    </>
  );
}

function listDateShortcuts(today: Day): Option<DayRange | null>[] {
  const yesterday = shiftDay(today, -1);
  return [
    { label: 'Any date', value: null },
    { label: 'Today', value: { firstDay: today, lastDay: today } },
    { label: 'Yesterday', value: { firstDay: yesterday, lastDay: yesterday } },
    { label: 'Last 7 days', value: { firstDay: shiftDay(today, -6), lastDay: today } },
    { label: 'Last 30 days', value: { firstDay: shiftDay(today, -29), lastDay: today } },
  ];
}
