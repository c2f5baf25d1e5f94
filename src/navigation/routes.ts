import type { NavigatorScreenParams } from '@react-navigation/native';
import type { EntryEditorParams } from '../screens/editor/EntryEditorScreen';

export type TabRoutes = {
  Today: undefined;
  History: undefined;
  Calendar: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  EntryEditor: EntryEditorParams;
  Upgrade: undefined;
  Export: undefined;
  Import: undefined;
};

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types useNavigation() through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
