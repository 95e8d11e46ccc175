import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { commonStyles } from './commonStyles';

export type Choice<Value> = { value: Value; label: string };

export type ChoiceProps<Value> = {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <View style={commonStyles.wrappingRow}>{children}</View>
    </View>
  );
}

/** A chip group of which exactly one is selected. */
export function ChoiceGroup<const Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactElement {
  return (
    <ChipGroup label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipGroup>
  );
}
