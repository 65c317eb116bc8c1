import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import type { FieldFrameProps } from './FieldFrame';

/** What every react-hook-form field takes. */
export interface FieldProps<Values extends FieldValues, Output = Values> extends Omit<
  FieldFrameProps,
  'error'
> {
  /** Defaults to the enclosing Form. Passing it makes the compiler check `name`. */
  control?: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  disabled?: boolean;
}
