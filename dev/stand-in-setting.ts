/** A stand-in's behaviour, which the control panel changes while the app runs. */
export interface StandInSetting<Value extends string> {
  options: readonly Value[];
  getValue: () => Value;
  setValue: (value: Value) => void;
}

/** The first option is the default. */
export function createStandInSetting<const Value extends string>(
  options: readonly [Value, ...Value[]],
): StandInSetting<Value> {
  let currentValue = options[0];
  return {
    options,
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
    },
  };
}
