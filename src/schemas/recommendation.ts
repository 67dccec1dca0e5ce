import { z } from 'zod/mini';

import { LIMITS } from '@/domain/limits';
import { createOptionalText } from '@/schemas/text';

/** Validates the value of a PersonPicker. Its error is at the path `typedName`. */
function createPersonSelectionSchema() {
  return z.object({
    personId: z.nullable(z.string()),
    typedName: createOptionalText(LIMITS.personName),
  });
}

export function createRecommendationSchema() {
  return z.object({
    person: createPersonSelectionSchema(),
    reason: createOptionalText(LIMITS.reason),
    note: createOptionalText(LIMITS.note),
  });
}

export type RecommendationValues = z.infer<ReturnType<typeof createRecommendationSchema>>;
