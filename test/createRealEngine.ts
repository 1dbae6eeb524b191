import { loadNodeModel } from '@/scripts/autocorrect/loadNodeModel';
import { createAutocorrectEngine } from '@/services/autocorrect/createAutocorrectEngine';

/** Returns the Autocorrect engine with the shipped model, on the fake disk. */
export function createRealEngine({ fileStore, clock }) {
  return createAutocorrectEngine({
    files: fileStore,
    clock,
    loadModel: loadNodeModel,
  });
}
