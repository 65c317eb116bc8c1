/** A picker is open while it is mounted. */
export interface PickerProps {
  title: string;
  value: string | null;
  onChange: (value: string) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}
