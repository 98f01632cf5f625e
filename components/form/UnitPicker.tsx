import { clsx } from 'clsx';
import { Fragment, useState } from 'react';

import { useForm } from '@/hooks/useForm';
import { useIsLargeText } from '@/hooks/useViewport';
import type { FieldDefinition } from '@/lib/form/field';
import { getUnitKind, type Unit, type UnitKind } from '@/lib/quantity/units';

import { Button } from '../Button';
import { Grid } from '../Grid';
import { Icon } from '../Icon';
import { Sheet } from '../overlay/Sheet';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FOCUS_RETENTION_PROPS } from './focusRetention';

const SECTION_TITLES: Partial<Record<UnitKind, string>> = {
  molarity: 'Molar',
  massConcentration: 'Mass',
  fold: 'Fold',
};

const getSectionTitle = (unit: Unit) => SECTION_TITLES[getUnitKind(unit)] ?? 'Other';

interface UnitPickerProps {
  field: FieldDefinition;
  unit: Unit;
  isCompact?: boolean;
}

function UnitSheet({ field, unit: selectedUnit, onClose }: UnitPickerProps & { onClose(): void }) {
  const form = useForm();
  const columnCount = useIsLargeText() || field.units.length <= 4 ? 2 : 3;
  const sectionTitles = [...new Set(field.units.map(getSectionTitle))];
  const selectUnit = (unit: Unit) => {
    form.setUnit(field, unit);
    onClose();
  };
  return (
    <Sheet title={`${field.label} unit`} onClose={onClose}>
      {sectionTitles.map((title) => (
        <Fragment key={title}>
          {sectionTitles.length > 1 && <SectionLabel>{title}</SectionLabel>}
          <Grid columnCount={columnCount} gap={8}>
            {field.units
              .filter((unit) => getSectionTitle(unit) === title)
              .map((unit) => (
                <Button
                  key={unit}
                  role="radio"
                  aria-checked={unit === selectedUnit}
                  label={unit}
                  variant={unit === selectedUnit ? 'primary' : 'secondary'}
                  onPress={() => selectUnit(unit)}
                />
              ))}
          </Grid>
        </Fragment>
      ))}
    </Sheet>
  );
}

/** Shows a field's unit, as a button that opens all its units if it has more than one. */
export function UnitPicker({ field, unit, isCompact = false }: UnitPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (field.units.length === 1) {
    return (
      <Text variant="label" color="textMuted" maxScale={1.4} className={unit ? 'pr-2' : undefined}>
        {unit}
      </Text>
    );
  }
  return (
    <>
      <Touchable
        aria-label={`${field.label} unit: ${unit}`}
        className={clsx(
          'flex-row items-center justify-center gap-1',
          isCompact ? 'px-1' : 'min-w-[74px] rounded-xl bg-surfaceRaised px-2.5',
        )}
        onPress={() => setIsOpen(true)}
        {...FOCUS_RETENTION_PROPS}
      >
        <Text variant={isCompact ? 'captionStrong' : 'label'} color="accent" maxScale={1.4}>
          {unit}
        </Text>
        <Icon name="chevron-down" size={isCompact ? 13 : 15} color="accent" />
      </Touchable>
      {isOpen && <UnitSheet field={field} unit={unit} onClose={() => setIsOpen(false)} />}
    </>
  );
}
