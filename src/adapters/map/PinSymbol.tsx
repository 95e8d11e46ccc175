import CableCar from 'lucide-react-native/icons/cable-car';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { MapPin } from '../../domain/mapScene';
import type { MapProps } from '../../ports';
import { getPinDiameter } from './appearance';

type Props = Pick<MapProps, 'colors'> & { pin: MapPin; isSelected: boolean };

export function PinSymbol({ pin, isSelected, colors }: Props): ReactElement {
  const diameter = getPinDiameter(pin, isSelected);
  return (
    <View
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          borderRadius: diameter / 2,
          backgroundColor: pin.color,
          borderColor: isSelected ? colors.text : colors.surface,
        },
      ]}
    >
      {pin.number === null ? (
        <CableCar size={diameter * 0.55} color={pin.contentColor} />
      ) : (
        <Text
          // The circle has a fixed size. The list shows the same number at the user's text size.
          allowFontScaling={false}
          style={[styles.number, { color: pin.contentColor, fontSize: isSelected ? 17 : 12 }]}
        >
          {pin.number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  number: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
