import { getErrorMessage } from '../../utils/errors';

/** Applies `validate` to each record. A record for which it throws is skipped. */
export const validateEach = <Input, Output>(
  records: readonly Input[],
  validate: (record: Input) => Output,
): { validRecords: Output[]; skipReasons: string[] } => {
  const validRecords: Output[] = [];
  const skipReasons: string[] = [];
  for (const record of records) {
    try {
      validRecords.push(validate(record));
    } catch (error) {
      skipReasons.push(getErrorMessage(error));
    }
  }
  return { validRecords, skipReasons };
};
