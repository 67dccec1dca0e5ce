import { t } from 'i18next';
import { z } from 'zod/mini';

import { CATEGORIES } from '@/domain/categories';
import { LIMITS } from '@/domain/limits';

function isValidTarget(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= LIMITS.goalTarget;
}

export function createGoalSchema() {
  return z.object({
    category: z.nullable(z.enum(CATEGORIES)),
    target: z
      .string()
      .check(
        z.trim(),
        z.refine(isValidTarget, t('premium:goals.targetInvalid', { limit: LIMITS.goalTarget })),
      ),
    deadline: z.date(),
  });
}

export type GoalValues = z.infer<ReturnType<typeof createGoalSchema>>;
