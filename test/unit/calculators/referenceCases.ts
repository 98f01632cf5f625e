import { getPowerOfTen } from '@/lib/quantity/getPowerOfTen';
import { createQuantity, getUnitFactor } from '@/lib/quantity/units';

import referenceCases from '../../reference-cases.json';

export function getReferenceCases(tool) {
  return referenceCases.filter((referenceCase) => referenceCase.tool === tool);
}

/** Asserts that the base `value`, rounded to the last digit of `publishedText` such as "0.041 L", equals it. */
export function expectPublishedValue(value, publishedText) {
  const [, digits, fractionDigits = '', exponent = 0, unit = ''] =
    /^(\d+(?:\.(\d+))?)(?:e(\d+))?(?: (.+))?$/.exec(publishedText);
  const resolution = getPowerOfTen(exponent - fractionDigits.length).mul(getUnitFactor(unit));
  const expectedValue = createQuantity(digits, unit).value.mul(getPowerOfTen(Number(exponent)));
  expect(value.div(resolution).round().mul(resolution).toString(30)).toBe(expectedValue.toString(30));
}

/** Asserts each published value in the nested `expected` against `values`. A null marks an unpublished value. */
export function expectPublishedValues(values, expected) {
  for (const [name, published] of Object.entries(expected)) {
    if (typeof published === 'string') expectPublishedValue(values[name], published);
    else if (published !== null) expectPublishedValues(values[name], published);
  }
}
