import { openBrowserAsync } from 'expo-web-browser';
import ExternalLink from 'lucide-react-native/icons/external-link';

import type { SourceCredit } from '@/api/catalog';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

export function CreditList({ credits }: { credits: readonly SourceCredit[] }) {
  return (
    <RowGroup>
      {credits.map(({ name, license, url }) => (
        <ListRow
          key={name}
          role="link"
          title={name}
          subtitle={license ?? undefined}
          trailing={url ? <Icon icon={ExternalLink} color="muted-foreground" size={18} /> : null}
          onPress={url ? () => void openBrowserAsync(url) : undefined}
        />
      ))}
    </RowGroup>
  );
}
