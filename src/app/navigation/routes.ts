import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { Category } from '@/domain/records';

export type TabParams = {
  Library: { revealItemId?: string } | undefined;
  Inbox: undefined;
  People: { segment?: 'recommenders' | 'connections'; code?: string } | undefined;
  Lists: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  QuickAdd:
    { text?: string; category?: Category; folderId?: string; personId?: string } | undefined;
  FindDetails: { itemId: string };
  ItemDetail: { itemId: string };
  EditItem: { itemId: string; focusesNote?: boolean };
  Person: { personId: string };
  Import: { jobId?: string } | undefined;
  ImportReview: { jobId: string };
  Folders: undefined;
  Folder: { folderId: string };
  RankedList: { listId: string };
  Stats: undefined;
  Paywall: undefined;
  SyncProblems: undefined;
  Credits: undefined;
};

export interface ScreenProps<Name extends keyof (StackParams & TabParams)> {
  route: RouteProp<StackParams & TabParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` in every screen and sheet.
    interface RootParamList extends StackParams {}
  }
}
