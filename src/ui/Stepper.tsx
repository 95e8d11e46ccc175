import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LiveText } from './LiveText';
import { commonStyles } from './commonStyles';
import { IconButton } from './IconButton';

type StepperProps = {
  /** Includes the current value, as in "2 skiers". */
  label: string;
  decrementLabel: string;
  incrementLabel: string;
  value: number;
  minValue: number;
  maxValue: number;
  onChange: (value: number) => void;
};

export function Stepper(props: StepperProps): ReactElement {
  const { label, decrementLabel, incrementLabel, value, minValue, maxValue, onChange } = props;
  return (
    <View style={commonStyles.row}>
      <LiveText variant="strong">{label}</LiveText>
      <IconButton
        icon={CircleMinus}
        label={decrementLabel}
        isDisabled={value <= minValue}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        icon={CirclePlus}
        label={incrementLabel}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
