import * as v from 'valibot';

import { type Tool, TOOLS } from '@/lib/calculators/tools';
import type { FormInputs } from '@/lib/form/field';

import { combineSubscriptions } from '../feature';
import { applyInputPatch, type InputSource } from '../form/inputSource';
import { type Collection, persistCollection } from '../persistence/persistCollection';
import type { StoreContext } from '../storeContext';
import type { DefaultInputSource } from './defaultInputSource';

const calcStateSchema = v.object({ tool: v.picklist(TOOLS), inputs: v.record(v.string(), v.string()) });

type CalcState = v.InferOutput<typeof calcStateSchema>;

export interface CalculatorStore extends Collection<CalcState> {
  /** Returns the last inputs of `tool`, over the default inputs. */
  getInputSource(tool: Tool): InputSource;
}

const NO_INPUTS: FormInputs = {};

function createToolInputSource(
  tool: Tool,
  collection: Collection<CalcState>,
  defaults: DefaultInputSource,
): InputSource {
  let cache: { editedInputs: FormInputs; defaultInputs: FormInputs; inputs: FormInputs } | undefined;
  const getEditedInputs = () =>
    collection.getState().records.find((record) => record.tool === tool)?.inputs ?? NO_INPUTS;

  return {
    getInputs() {
      const editedInputs = getEditedInputs();
      const defaultInputs = defaults.getInputs();
      if (cache?.editedInputs !== editedInputs || cache.defaultInputs !== defaultInputs) {
        cache = { editedInputs, defaultInputs, inputs: { ...defaultInputs, ...editedInputs } };
      }
      return cache.inputs;
    },
    updateInputs: (patch) =>
      collection.saveRecord({ tool, inputs: applyInputPatch(getEditedInputs(), patch) }),
    resetInputs() {
      const inputs = getEditedInputs();
      collection.saveRecord({ tool, inputs: NO_INPUTS });
      return () => collection.saveRecord({ tool, inputs });
    },
    subscribe: (listener) =>
      combineSubscriptions([collection.subscribe(listener), defaults.subscribe(listener)]),
  };
}

export function createCalculatorStore(context: StoreContext, defaults: DefaultInputSource): CalculatorStore {
  const collection = persistCollection(
    { name: 'calcState', label: 'calculator inputs', schema: calcStateSchema, getId: ({ tool }) => tool },
    context,
  );
  const sources: Partial<Record<Tool, InputSource>> = {};
  return {
    ...collection,
    getInputSource: (tool) => (sources[tool] ??= createToolInputSource(tool, collection, defaults)),
  };
}
