import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

interface FileCardProps {
  fileName: string;
  detail: string;
  action?: { label: string; onPress: () => void };
}

export function FileCard({ fileName, detail, action }: FileCardProps) {
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <IconTile icon={FileSpreadsheet} />
      <View className="flex-1">
        <Text variant="smallStrong" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="metadata">{detail}</Text>
      </View>
      {action && <Button variant="link" {...action} />}
    </Card>
  );
}
