import { type FieldPath, type FieldPathValue, useWatch } from 'react-hook-form';

import type { CorrectionDraft } from '@suindara/shared/rules/correction-draft';

export function useDraftValue<Name extends FieldPath<CorrectionDraft>>(
  name: Name,
): FieldPathValue<CorrectionDraft, Name> {
  return useWatch<CorrectionDraft, Name>({ name });
}
