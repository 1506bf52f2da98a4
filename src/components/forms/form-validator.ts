import { type FormikErrors, getIn, setIn } from 'formik';
import type { z } from 'zod';

import { i18n } from '../../i18n/i18n';

const LIMIT_MESSAGE_KEYS = {
  string: { too_small: 'validation.minLength', too_big: 'validation.maxLength' },
  array: { too_small: 'validation.minItems', too_big: 'validation.maxItems' },
  number: { too_small: 'validation.minValue', too_big: 'validation.maxValue' },
} as const;

/**
 * Returns Formik's `validate` function for `schema`, which reports the first issue of each field.
 * A message set in the schema takes precedence over the default wording.
 */
export function createFormValidator(
  schema: z.ZodType,
): <Values>(values: Values) => FormikErrors<Values> {
  return values => {
    const issues = schema.safeParse(values, { error: describeIssue }).error?.issues ?? [];
    return issues.reduce((errors, issue) => {
      const fieldName = issue.path.join('.');
      return getIn(errors, fieldName) ? errors : setIn(errors, fieldName, issue.message);
    }, {});
  };
}

export function getCharacterLimit(schema: z.ZodString): number {
  return schema.maxLength ?? Number.POSITIVE_INFINITY;
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  const isIdentifier = issue.code === 'invalid_format' && issue.format === 'uuid';
  if (isIdentifier || issue.code === 'invalid_value') {
    return i18n.t('validation.choiceRequired');
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('validation.required');
  }
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    const limit = issue.code === 'too_small' ? issue.minimum : issue.maximum;
    return i18n.t(LIMIT_MESSAGE_KEYS[getInputType(issue.input)][issue.code], {
      limit: Number(limit),
    });
  }
  const isEmail = issue.code === 'invalid_format' && issue.format === 'email';
  return i18n.t(isEmail ? 'validation.email' : 'validation.invalid');
}

function getInputType(input: unknown): keyof typeof LIMIT_MESSAGE_KEYS {
  if (Array.isArray(input)) {
    return 'array';
  }
  return typeof input === 'string' ? 'string' : 'number';
}
