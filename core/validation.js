/** What to tell a person about a zod issue: a key of the `errors` catalogue, with its values. */
function explain(issue) {
  if (issue.params?.reason) return issue.params;
  if (issue.code === 'invalid_type' && issue.input == null) return { reason: 'required' };
  if (issue.origin === 'number' && issue.code === 'too_big')
    return { reason: 'atMost', limit: issue.maximum };
  if (issue.origin === 'number' && issue.code === 'too_small')
    return { reason: 'atLeast', limit: issue.minimum };
  return { reason: 'invalid' };
}

/** Zod's issues as one translated message a field, keyed by dotted path. */
export function fieldErrors(issues, t) {
  const fields = {};
  for (const issue of issues) {
    const { reason, ...values } = explain(issue);
    fields[issue.path.join('.') || 'body'] ??= t(`errors:field.${reason}`, values);
  }
  return fields;
}

/** The third argument of `refine`: names the message in `errors:field`. */
export const because = (reason, values) => ({ params: { reason, ...values } });

/** An issue for `fieldErrors`, from a rule that no schema can hold. */
export const issueAt = (field, reason, values) => ({
  code: 'custom',
  path: field.split('.'),
  ...because(reason, values),
});

/** `safeParse` that keeps each issue's input, which tells a missing value from a wrong one. */
export const check = (schema, input) => schema.safeParse(input, { reportInput: true });
