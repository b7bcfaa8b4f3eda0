import type { FieldProblems } from '@marketplace/contract/errors';
import { check } from '@marketplace/contract/validation';
import { useState } from 'react';
import type { z } from 'zod';
import { failureText, problemText, type CallFailure } from '../../utils/failure';
import { useWords } from '../useWords';

interface Write {
  error: CallFailure | null;
  isPending: boolean;
  isSuccess: boolean;
  reset: () => void;
}

interface Options<Values, Schema extends z.ZodType> {
  initial: Values;
  /** The schema that the server reads the same body with. */
  schema: Schema;
  bodyOf: (values: Values) => unknown;
  write: Write;
  send: (body: z.output<Schema>) => void;
}

/** A form's values and errors. Errors show from the first attempt to send, and go as they are corrected. */
export function useCheckedForm<Values extends object, Schema extends z.ZodType>(options: Options<Values, Schema>) {
  const { initial, schema, bodyOf, write, send } = options;
  const { t } = useWords();
  const [values, setValues] = useState(initial);
  const [isEdited, setEdited] = useState(false);
  const [attempts, setAttempts] = useState(0);
  const own = attempts ? check(schema, bodyOf(values)).problems : undefined;
  const problems: FieldProblems = own ?? write.error?.fields ?? {};

  return {
    values,
    problems,
    errorAt: (path: string) => problemText(problems[path]),
    countErrorAt: (path: string) => (problems[path] === 'invalid' ? t('business.wholeNumber') : problemText(problems[path])),
    /** For beside the button, since the field at fault may be out of sight. */
    failure: own ? t('errors.refusal.invalid') : write.error ? failureText(write.error) : undefined,
    isSending: write.isPending,
    isUnsaved: isEdited && !write.isSuccess,
    edit(changes: Partial<Values>) {
      setValues(current => ({ ...current, ...changes }));
      setEdited(true);
      if (write.error) write.reset();
    },
    submit() {
      setAttempts(attempts + 1);
      const checked = check(schema, bodyOf(values));
      if (!checked.problems) send(checked.value);
    },
  };
}

export type FormState = Pick<ReturnType<typeof useCheckedForm>, 'failure' | 'isSending' | 'isUnsaved' | 'submit'>;

/** Rows of a form carry a key, so that removing one does not hand its half-typed text to the next. */
export function rowEditor<Row extends { key: number }>(rows: Row[], blank: Omit<Row, 'key'>, set: (rows: Row[]) => void) {
  return {
    add: () => set([...rows, { ...blank, key: Math.max(-1, ...rows.map(row => row.key)) + 1 } as Row]),
    change: ({ key }: Row, changes: Partial<Row>) => set(rows.map(row => (row.key === key ? { ...row, ...changes } : row))),
    remove: ({ key }: Row) => set(rows.filter(row => row.key !== key)),
  };
}

export const keyed = <Row>(rows: Row[]) => rows.map((row, key) => ({ ...row, key }));
