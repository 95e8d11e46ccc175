import type { CSSProperties, ReactElement } from 'react';
import type { SliderProps } from '../../ports';
import './BrowserSlider.css';

/** A native range input, because the community slider has no keyboard support on the web. */
export function BrowserSlider(props: SliderProps): ReactElement {
  const { accessibilityLabel, value, maxValue, isDisabled, colors, onChange } = props;
  const customProperties = {
    '--fill': colors.fill,
    '--track': colors.track,
    '--thumb': colors.thumb,
    '--fraction': value / maxValue,
  } as CSSProperties;

  return (
    <input
      type="range"
      className="slider"
      aria-label={accessibilityLabel}
      value={value}
      min={0}
      max={maxValue}
      step={1}
      disabled={isDisabled}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={customProperties}
    />
  );
}
