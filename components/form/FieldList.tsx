import { View } from 'react-native';

import { useField } from '@/hooks/useField';
import { useFormSelector } from '@/hooks/useForm';
import { useIsLargeText } from '@/hooks/useViewport';
import { type FieldDefinition, type FieldSelector, getStorageKey } from '@/lib/form/field';

import { Grid } from '../Grid';
import { Notice } from '../Notice';
import { QuantityField } from './QuantityField';

interface FieldListProps {
  /** Must return the same field objects for the same layout, or the list renders on every keystroke. */
  getFields: FieldSelector;
  /** Shows compact fields side by side. */
  isCompact?: boolean;
}

function FieldError({ field }: { field: FieldDefinition }) {
  const { errorMessage } = useField(field);
  if (!errorMessage) return null;
  return (
    <View className="px-3 pb-1">
      <Notice tone="error">{`${field.label}: ${errorMessage}`}</Notice>
    </View>
  );
}

/** Fields that share a row show their errors below it, at its full width. */
export function FieldList({ getFields, isCompact = false }: FieldListProps) {
  const fields = useFormSelector(getFields);
  const isLargeText = useIsLargeText();
  if (fields.length === 0) return null;
  const columnCount = isCompact && !isLargeText ? fields.length : 1;
  return (
    <>
      <Grid columnCount={columnCount} gap={6}>
        {fields.map((field) => (
          <QuantityField
            key={getStorageKey(field)}
            field={field}
            isCompact={isCompact}
            showsError={columnCount === 1}
          />
        ))}
      </Grid>
      {columnCount > 1 && fields.map((field) => <FieldError key={getStorageKey(field)} field={field} />)}
    </>
  );
}
