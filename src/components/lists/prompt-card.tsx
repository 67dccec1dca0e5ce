import type { LucideIcon } from 'lucide-react-native';

import { LockBadge } from '@/components/common/lock-badge';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useIsPremium } from '@/contexts/session-context';

interface PromptCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onPress: () => void;
}

/** Invites the user to create a premium record. On a free account it is the upgrade prompt. */
export function PromptCard({ icon, title, message, onPress }: PromptCardProps) {
  const isPremium = useIsPremium();
  return (
    <Card className="py-2">
      <ListRow
        icon={icon}
        title={title}
        subtitle={message}
        trailing={isPremium ? undefined : <LockBadge />}
        onPress={onPress}
      />
    </Card>
  );
}
