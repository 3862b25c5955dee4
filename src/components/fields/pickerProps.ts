export interface PickerFieldProps {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`, and empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  testID: string;
}
