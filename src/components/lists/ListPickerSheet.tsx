import { ListPicker, type ListPickerProps } from './ListPicker';

interface ListPickerSheetProps extends ListPickerProps {
  isVisible: boolean;
}

/** Lets the user choose and create lists. The caller writes the saves. */
export function ListPickerSheet({ isVisible, ...pickerProps }: ListPickerSheetProps) {
  // Mounting the picker for each opening resets its selection and its name field.
  return isVisible ? <ListPicker {...pickerProps} /> : null;
}
