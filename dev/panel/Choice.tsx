import type { ReactElement } from 'react';

interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  /** Display text by value. */
  options: Record<Value, string>;
  onChange: NoInfer<(value: Value) => void>;
}

export function Choice<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([optionValue, text]) => (
          <option key={optionValue} value={optionValue}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
