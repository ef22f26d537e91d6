import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Category } from '../hooks/scan/rules/categories';
import type { Scope } from '../hooks/files/rules/Scope';
import type { Tab } from '../hooks/selection/selectionReducer';
import type { SuggestionProps } from '../pages/clean/suggestions/SuggestionPage';
import type { InsightPart } from '../pages/insights/PartTabs';

export type TabParams = {
  Dashboard: undefined;
  Clean: undefined;
  Files: undefined;
  Safety: undefined;
  Insights: { part: InsightPart };
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: undefined;
  Permissions: undefined;
  Settings: undefined;
  History: undefined;
  Bin: undefined;
  /** With null, those of every cleanup. */
  BinFiles: { binnedMs: number | null };
  KeepList: undefined;
  Finding: { fileId: number };
  CleanGroup: { category: Category; sectionIds?: string[] };
  Suggestion: Pick<SuggestionProps, 'name' | 'isInternalOnly'> & { showsParts: boolean };
  EmptyFolders: undefined;
  Plan: undefined;
  Compare: { fileId: number };
  FileList: { scope: Scope };
  Folder: { folderId: number | null };
  Picker: undefined;
  Viewer: { tab: Tab | null };
  SortThrough: { tab: Tab; onlyIds?: number[] };
  Report: { recordId: string };
};

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
