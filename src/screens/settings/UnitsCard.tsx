import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { selectCurrency } from '../../state/selectors/preferences';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipGroup, ChoiceGroup } from '../../ui/ChipGroup';

function CurrencyPicker(): ReactElement {
  const { t } = useLocalization();
  const { updateSettings } = useActions();
  const setting = useAppState((state) => state.user.settings.currency);
  const currency = useAppState(selectCurrency);
  const rates = useAppState((state) => state.rates);
  const [isExpanded, setIsExpanded] = useState(false);
  const codes = isExpanded ? Object.keys(rates.perEuro).sort() : [currency];

  return (
    <ChipGroup label={t('settings.currency')}>
      {['auto', ...codes].map((code) => (
        <Chip
          key={code}
          label={code === 'auto' ? t('common.auto') : code}
          isSelected={code === setting}
          onPress={() => updateSettings({ currency: code })}
        />
      ))}
      {!isExpanded && (
        <Chip
          trailingIcon={ChevronDown}
          label={t('settings.moreCurrencies')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
}

export function UnitsCard(): ReactElement {
  const { t } = useLocalization();
  const { updateSettings } = useActions();
  const settings = useAppState((state) => state.user.settings);
  const autoChoice = { value: 'auto', label: t('common.auto') } as const;

  return (
    <Card>
      <ChoiceGroup
        label={t('settings.units')}
        choices={[
          autoChoice,
          { value: 'km', label: t('settings.kilometres') },
          { value: 'mi', label: t('settings.miles') },
        ]}
        value={settings.distanceUnit}
        onChange={(distanceUnit) => updateSettings({ distanceUnit })}
      />
      <ChoiceGroup
        label={t('settings.snowUnit')}
        choices={[
          autoChoice,
          { value: 'cm', label: t('settings.centimetres') },
          { value: 'in', label: t('settings.inches') },
        ]}
        value={settings.snowUnit}
        onChange={(snowUnit) => updateSettings({ snowUnit })}
      />
      <ChoiceGroup
        label={t('settings.temperatureUnit')}
        choices={[
          autoChoice,
          { value: 'celsius', label: '°C' },
          { value: 'fahrenheit', label: '°F' },
        ]}
        value={settings.temperatureUnit}
        onChange={(temperatureUnit) => updateSettings({ temperatureUnit })}
      />
      <CurrencyPicker />
    </Card>
  );
}
