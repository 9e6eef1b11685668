import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BookmarkId, Selection } from '@/core';
import type { SharedText } from '@/device/types';

export type { SharedText };

export type TabRoutes = {
  Bookmarks: undefined;
  ReadLater: undefined;
  Browse: undefined;
};

export type Routes = {
  Connect: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Save: { bookmarkId: BookmarkId } | { share: SharedText } | { unfinished: string } | undefined;
  Reader: { bookmarkId: BookmarkId; view?: 'article' };
  Settings: undefined;
  Pending: undefined;
  Licences: undefined;
  Folders: undefined;
  Tags: undefined;
  Duplicates: undefined;
  Trash: undefined;
  Import: undefined;
  Export: { selection: Selection } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
