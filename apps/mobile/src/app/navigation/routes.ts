import type { AnnouncementId } from '@kkachi/api';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Feed: undefined; Search: undefined; Calendar: undefined; Settings: undefined };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  BoardPicker: undefined;
  Detail: { id: AnnouncementId };
  PosterViewer: { id: AnnouncementId; index: number };
  Original: { url: string };
  ClosingSoon: undefined;
  NewPostAlerts: undefined;
  Notice: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackRoutes {}
  }
}
