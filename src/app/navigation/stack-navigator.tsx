import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { FindDetailsScreen } from '@/app/capture/find-details-screen';
import { QuickAddScreen } from '@/app/capture/quick-add-screen';
import { ImportReviewScreen } from '@/app/imports/import-review-screen';
import { ImportScreen } from '@/app/imports/import-screen';
import { EditItemScreen } from '@/app/item/edit-item-screen';
import { ItemDetailScreen } from '@/app/item/item-detail-screen';
import { FolderScreen } from '@/app/lists/folder-screen';
import { FoldersScreen } from '@/app/lists/folders-screen';
import { RankedListScreen } from '@/app/lists/ranked-list-screen';
import { StatsScreen } from '@/app/lists/stats-screen';
import type { StackParams } from '@/app/navigation/routes';
import { TabNavigator } from '@/app/navigation/tab-navigator';
import { PersonScreen } from '@/app/people/person-screen';
import { PaywallScreen } from '@/app/premium/paywall-screen';
import { CreditsScreen } from '@/app/settings/credits-screen';
import { SyncProblemsScreen } from '@/app/sync/sync-problems-screen';

const Stack = createNativeStackNavigator<StackParams>();

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="EditItem" component={EditItemScreen} />
      <Stack.Screen name="FindDetails" component={FindDetailsScreen} />
      <Stack.Screen name="Person" component={PersonScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
      <Stack.Screen name="Folders" component={FoldersScreen} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      <Stack.Screen name="RankedList" component={RankedListScreen} />
      <Stack.Screen name="Stats" component={StatsScreen} />
      <Stack.Screen name="SyncProblems" component={SyncProblemsScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      {/* Not `presentation: 'modal'`: on iOS a native modal covers the sheets and toasts. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 250 }}>
        <Stack.Screen name="QuickAdd" component={QuickAddScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
