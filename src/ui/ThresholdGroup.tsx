import type { ReactElement } from 'react';
import { useLocalization } from '../i18n/localization';
import { ChoiceGroup } from './ChipGroup';

type ThresholdGroupProps = {
  label: string;
  thresholds: readonly number[];
  formatThreshold: (threshold: number) => string;
  /** `null` is "Any". */
  value: number | null;
  onChange: (value: number | null) => void;
};

export function ThresholdGroup(props: ThresholdGroupProps): ReactElement {
  const { label, thresholds, formatThreshold, value, onChange } = props;
  const { t } = useLocalization();
  // A value that was chosen in other units is not among `thresholds`, but must stay visible.
  const values = value === null || thresholds.includes(value) ? thresholds : [...thresholds, value];
  const choices = [
    { value: null, label: t('common.any') },
    ...values.map((threshold) => ({ value: threshold, label: formatThreshold(threshold) })),
  ];
  return <ChoiceGroup label={label} choices={choices} value={value} onChange={onChange} />;
}
