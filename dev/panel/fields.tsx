interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export interface Option<Value> {
  label: string;
  value: Value;
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function SelectField<Value>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: Option<Value>[] }) {
  return (
    <label>
      {label}
      <select
        value={options.findIndex((option) => option.value === value)}
        onChange={(event) =>
          onChange(options[event.target.selectedIndex].value)
        }
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
