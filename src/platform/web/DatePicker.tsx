import { type CSSProperties, useState } from 'react';

import type { DatePickerProps } from '../interfaces/views';
import { FILL_STYLE } from './styles';

const CONTAINER_STYLE: CSSProperties = { position: 'relative', display: 'grid', borderRadius: 12 };
const FOCUSED_STYLE: CSSProperties = {
  ...CONTAINER_STYLE,
  outline: '2px solid rgb(var(--color-primary))',
};
const INPUT_STYLE: CSSProperties = { ...FILL_STYLE, opacity: 0, cursor: 'pointer' };

/** Lays a transparent date input over `children`, so that the browser anchors its picker there. */
export function DatePicker(props: DatePickerProps) {
  const { value, minimumDate, maximumDate, colorScheme, onChange } = props;
  const [isFocused, setIsFocused] = useState(false);
  const inputStyle = { ...INPUT_STYLE, colorScheme };

  return (
    <div style={isFocused ? FOCUSED_STYLE : CONTAINER_STYLE}>
      {props.children}
      <input
        type="date"
        required
        aria-label={props.accessibilityLabel}
        lang={props.locale}
        value={value ?? ''}
        min={minimumDate}
        max={maximumDate}
        style={inputStyle}
        onClick={event => event.currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChange={({ currentTarget }) => {
          if (currentTarget.validity.valid) {
            onChange(currentTarget.value);
          }
        }}
      />
    </div>
  );
}
