import type { z } from 'zod';
import { FIELD_PROBLEMS, type FieldProblem, type FieldProblems } from './errors';

function problemOf(issue: z.core.$ZodIssue): FieldProblem {
  // Our own checks give a problem's code as their message.
  if (Object.hasOwn(FIELD_PROBLEMS, issue.message)) return issue.message as FieldProblem;
  if (issue.input === undefined || issue.input === null) return 'required';
  if (issue.code === 'too_small') return issue.origin === 'array' ? 'required' : issue.origin === 'string' ? 'too_short' : 'too_small';
  if (issue.code === 'too_big') return issue.origin === 'array' ? 'too_many_items' : issue.origin === 'string' ? 'too_long' : 'too_big';
  return issue.code === 'invalid_value' ? 'unknown_value' : 'invalid';
}

export type Checked<T> = { value: T; problems?: undefined } | { value?: undefined; problems: FieldProblems };

/** The one way that forms and the server run a schema, so that both name the same problem at the same field. */
export function check<Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const problems: FieldProblems = {};
  for (const issue of result.error.issues) problems[issue.path.join('.') || 'body'] ??= problemOf(issue);
  return { problems };
}
