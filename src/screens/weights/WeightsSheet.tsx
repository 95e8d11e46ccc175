import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FACTORS } from '../../domain/weights';
import { useLocalization } from '../../i18n/localization';
import { Sheet } from '../shared/Sheet';
import { Presets } from './Presets';
import { WeightSlider } from './WeightSlider';

export function WeightsSheet(): ReactElement {
  const { t } = useLocalization();
  return (
    <Sheet title={t('weights.title')}>
      <View>
        <Presets />
        {FACTORS.map((factor) => (
          <WeightSlider key={factor} factor={factor} />
        ))}
      </View>
    </Sheet>
  );
}
