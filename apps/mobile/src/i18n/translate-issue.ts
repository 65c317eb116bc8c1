import type { z } from 'zod';

import validation from './en/validation';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'validation');

function isKnownFormat(format: string): format is keyof typeof validation.formats {
  return format in validation.formats;
}

/** A zod error map. A message set on the schema itself takes precedence over it. */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  if ((issue.input ?? '') === '') return t('required');

  switch (issue.code) {
    case 'invalid_type':
      return ['number', 'int'].includes(issue.expected) ? t('number') : t('invalid');
    case 'invalid_format':
      return isKnownFormat(issue.format) ? t(`formats.${issue.format}`) : t('invalid');
    case 'too_small': {
      const minimum = Number(issue.minimum);
      if (issue.origin === 'array') return t('selectAtLeast', { count: minimum });
      return t(issue.origin === 'string' ? 'tooShort' : 'tooSmall', { minimum });
    }
    case 'too_big': {
      const maximum = Number(issue.maximum);
      if (issue.origin === 'array') return t('tooManyItems', { maximum });
      return t(issue.origin === 'string' ? 'tooLong' : 'tooBig', { maximum });
    }
    default:
      return t('invalid');
  }
}
