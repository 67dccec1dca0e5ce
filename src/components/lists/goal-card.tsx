import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '@/components/common/action-sheet';
import { LockBadge } from '@/components/common/lock-badge';
import { GoalSheet } from '@/components/lists/goal-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { PressableCard } from '@/components/ui/pressable-card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useIsPremium } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';
import { deleteRecord } from '@/domain/edits';
import { getGoalEnd, getGoalProgress } from '@/domain/goals';
import type { Goal } from '@/domain/records';
import { usePremiumGate } from '@/hooks/premium/use-premium-gate';
import { useConfirm } from '@/hooks/use-confirm';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useApplyEdits, useLibrary } from '@/hooks/use-library';
import { formatDate, formatPercent, joinMetadata } from '@/lib/format';

const STATE_ICONS = { active: Target, reached: Trophy, missed: CalendarX };
export function GoalCard({ goal }: { goal: Goal }) {
  const { t } = useTranslation(['premium', 'common']);
  const { showSheet } = useSheets();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const confirm = useConfirm();
  const applyEdits = useApplyEdits();
  const isNarrow = useIsNarrow();
  const { doneCount, fraction, state, daysLeft } = getGoalProgress(
    useLibrary((library) => library.items),
    goal,
  );

  const end = getGoalEnd(goal);
  const year = end.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  const title = t(`goals.summary.${goal.category ?? 'any'}`, {
    count: goal.target,
    date: formatDate(end, { day: 'numeric', month: 'long', year }),
  });
  const status =
    state === 'active'
      ? joinMetadata([
          t('goals.remaining', { count: goal.target - doneCount }),
          t('goals.daysLeft', { count: daysLeft }),
        ])
      : t(`goals.${state}`, { doneCount, target: goal.target });

  async function deleteGoal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('goals.deleteTitle'),
      message: t('goals.deleteMessage'),
      confirmLabel: t('goals.delete'),
      destructiveIcon: Trash2,
    });
    if (isConfirmed) applyEdits([deleteRecord('goal', goal.id)]);
  }

  function openMenu(): void {
    const editGoal = () => requirePremium(() => showSheet(<GoalSheet goal={goal} />));
    showSheet(
      <ActionSheet
        title={title}
        actions={[
          { label: t('goals.edit'), icon: Pencil, onPress: editGoal },
          {
            label: t('goals.delete'),
            icon: Trash2,
            isDestructive: true,
            onPress: () => void deleteGoal(),
          },
        ]}
      />,
    );
  }

  return (
    <PressableCard
      label={[title, formatPercent(fraction), status].join(', ')}
      onPress={openMenu}
      className="gap-3 p-4"
    >
      <View className="flex-row items-center gap-3">
        {!isNarrow && (
          <IconTile
            icon={STATE_ICONS[state]}
            color={state === 'missed' ? 'muted-foreground' : 'primary'}
          />
        )}
        <View className="flex-1">
          <Text variant="smallStrong">{title}</Text>
          <Text variant="metadata">{status}</Text>
        </View>
        {!isPremium && <LockBadge />}
        <Text variant="header" maxFontSizeMultiplier={1.3}>
          {formatPercent(fraction)}
        </Text>
      </View>
      <ProgressBar
        label={title}
        fraction={fraction}
        color={state === 'reached' ? 'success' : 'primary'}
      />
    </PressableCard>
  );
}
