import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import type { FormFieldProps } from './Field';
import { TextField } from './TextField';

/** Holds text; `priceTextSchema` converts it to cents. */
export function PriceField(props: FormFieldProps): ReactNode {
  const { currency } = useAppSelector(selectSettings);
  return <TextField prefix={currency} inputMode="decimal" selectTextOnFocus {...props} />;
}
