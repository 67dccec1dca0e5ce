import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { CoverFan } from '@/components/cover/cover-fan';
import { FolderGrid } from '@/components/lists/folder-grid';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

const COVERS = [
  { category: 'music', paletteIndex: 2 },
  { category: 'movie', paletteIndex: 0 },
  { category: 'book', paletteIndex: 3 },
] as const;

export function EmptyLibrary({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        illustration={<CoverFan covers={COVERS} />}
        title={t('empty.title')}
        message={t('empty.message')}
      >
        <Button
          className="grow basis-28"
          size="large"
          icon={Plus}
          label={t('common:actions.add')}
          onPress={onAdd}
        />
        <Button
          className="grow basis-28"
          size="large"
          variant="outline"
          icon={Download}
          label={t('empty.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
      <View className="-mt-4 gap-2">
        <Text role="heading" variant="label" className="px-1">
          {t('empty.folders')}
        </Text>
        <FolderGrid />
      </View>
    </>
  );
}
