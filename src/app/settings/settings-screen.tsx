import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { ExportSheet } from '@/components/imports/export-sheet';
import { DeleteAccountSheet } from '@/components/settings/delete-account-sheet';
import { ProfileRow } from '@/components/settings/profile-row';
import { SettingsSection } from '@/components/settings/settings-section';
import { SignOutRow } from '@/components/settings/sign-out-row';
import { SubscriptionRow } from '@/components/settings/subscription-row';
import { SyncRow } from '@/components/settings/sync-row';
import { ThemeRow } from '@/components/settings/theme-row';
import { NotificationsRow } from '@/components/sharing/notifications-row';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useSheets } from '@/contexts/sheet-context';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { showSheet } = useSheets();

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenScrollView>
        <RowGroup>
          <ProfileRow />
          <SubscriptionRow />
        </RowGroup>

        <SettingsSection title={t('sections.preferences')}>
          <RowGroup>
            <ThemeRow />
            <NotificationsRow />
          </RowGroup>
        </SettingsSection>

        <SettingsSection title={t('sections.data')}>
          <RowGroup>
            <ListRow
              icon={Download}
              title={t('import.title')}
              subtitle={t('import.detail')}
              onPress={() => navigation.navigate('Import')}
            />
            <ListRow
              icon={Upload}
              title={t('export.title')}
              subtitle={t('export.detail')}
              onPress={() => showSheet(<ExportSheet />)}
            />
            <SyncRow />
          </RowGroup>
        </SettingsSection>

        <SettingsSection title={t('sections.about')}>
          <RowGroup>
            <ListRow
              icon={Heart}
              title={t('credits.title')}
              onPress={() => navigation.navigate('Credits')}
            />
            <ListRow icon={Info} title={t('version')} value={Constants.expoConfig?.version} />
          </RowGroup>
        </SettingsSection>

        <SettingsSection title={t('sections.account')}>
          <RowGroup>
            <SignOutRow />
            <ListRow
              icon={Trash}
              title={t('deleteAccount.title')}
              isDestructive
              trailing={null}
              onPress={() => showSheet(<DeleteAccountSheet />)}
            />
          </RowGroup>
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}
