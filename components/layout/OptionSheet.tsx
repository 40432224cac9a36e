import type { ReactNode } from 'react';

import { ColorDot } from '@/components/ui/ColorDot';
import type { IconName } from '@/components/ui/Icon';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';

import { Sheet, type SheetProps } from './Sheet';

interface SheetOption<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
  dotColor?: string;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'isFullHeight'> {
  options: readonly SheetOption<Value>[];
  /** When defined, the options are radio buttons; otherwise they are actions. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <SectionGroup>
        {options.map(({ value, label, dotColor, ...rowProps }) => (
          <SectionRow
            key={String(value)}
            {...rowProps}
            title={label}
            leading={dotColor === undefined ? undefined : <ColorDot color={dotColor} size={12} />}
            isSelected={selectedValue === undefined ? undefined : value === selectedValue}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        ))}
      </SectionGroup>
      {children}
    </Sheet>
  );
}
