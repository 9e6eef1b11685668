import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BookmarkId, BookmarkQuery, FolderId, Selection } from '@/core';
import type { SharedFile, SharedText } from '@/device/types';

export type BrowseRoutes = {
  Overview: undefined;
  Folder: { folderId: FolderId };
  Filtered: { collection: 'starred' | 'unfiled' | 'untagged' | 'broken' } | { title: string; query: BookmarkQuery };
  Tags: undefined;
  Sites: undefined;
  Duplicates: undefined;
  Trash: undefined;
  Tidy: undefined;
  Highlights: undefined;
};

export type TabRoutes = {
  Bookmarks: undefined;
  ReadLater: undefined;
  Browse: NavigatorScreenParams<BrowseRoutes> | undefined;
};

export type Routes = {
  Connect: { adding: true } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Save:
    { bookmarkId: BookmarkId } | { share: SharedText } | { unfinished: string } | { folderId?: FolderId } | undefined;
  Reader: { bookmarkId: BookmarkId; view?: 'article'; match?: string; highlight?: string };
  Sharing: { folderId: FolderId };
  Settings: undefined;
  Pending: undefined;
  Licences: undefined;
  Import: { file: SharedFile } | undefined;
  Export: { selection: Selection } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type BrowseScreenProps<Name extends keyof BrowseRoutes> = NativeStackScreenProps<BrowseRoutes, Name>;
