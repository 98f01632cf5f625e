import { useFormSelector } from '@/hooks/useForm';
import { useIsLargeText } from '@/hooks/useViewport';
import { type FieldSelector, getStorageKey } from '@/lib/form/field';

import { Grid } from '../Grid';
import { QuantityField } from './QuantityField';

interface FieldListProps {
  /** Must return the same field objects for the same layout, or the list renders on every keystroke. */
  getFields: FieldSelector;
  /** Shows compact fields side by side. */
  isCompact?: boolean;
}

export function FieldList({ getFields, isCompact = false }: FieldListProps) {
  const fields = useFormSelector(getFields);
  const isLargeText = useIsLargeText();
  if (fields.length === 0) return null;
  return (
    <Grid columnCount={isCompact && !isLargeText ? fields.length : 1} gap={6}>
      {fields.map((field) => (
        <QuantityField key={getStorageKey(field)} field={field} isCompact={isCompact} />
      ))}
    </Grid>
  );
}
