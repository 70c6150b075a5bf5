import { OperatorError } from '../../errors.js';

/** A fault in the operator's map file or download. Its message is fit to print as it is. */
export class RegionError extends OperatorError {
  name = 'RegionError';
}
