import { TextField } from "../../common/TextField";

type SearchFieldProps = { label: string; value: string; onChange(search: string): void; className?: string };

export function SearchField({ label, value, onChange, className }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      className={className}
    />
  );
}
