import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Icon } from '@/components/ui/icon';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import type { SegmentOption } from '@/components/ui/segmented-control';

export function OptionRow({ isSelected, ...rowProps }: ListRowProps & { isSelected: boolean }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      tone="accent"
      haptic="selection"
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'borderStrong'}
        />
      }
      {...rowProps}
    />
  );
}

type OptionSheetProps<Value> = {
  title: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Shown above the options. */
  children?: ReactNode;
};

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            title={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
