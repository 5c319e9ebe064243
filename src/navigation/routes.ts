import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Search: undefined;
  Map: undefined;
  Watchlist: undefined;
  MySeminars:
    | {
        segment?: 'reserved' | 'booked' | 'completed';
        /** The row to scroll to. */
        bookingId?: string;
      }
    | undefined;
  More: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scanner: undefined;
  SeminarDetail: { seminarId: string } | { code: string };
  PhotoViewer: { seminarId: string; mediaId: string };
  PdfViewer: {
    title: string;
    fileName: string;
    source:
      | { seminarId: string; mediaId: string }
      | {
          bookingId: string;
          documentKind: 'resolution' | 'employerNotice' | 'certificate';
        };
  };
  SignIn: { email?: string; hasSessionExpired?: boolean } | undefined;
  Register: undefined;
  ResetPassword: { email?: string } | undefined;
  Profile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Glossary: undefined;
  GlossaryTerm: { termKey: string };
  Notifications: undefined;
  NotificationSettings: undefined;
  Feedback: undefined;
  Legal: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<keyof StackParamList>
  >;

declare global {
  // Types `useNavigation()` everywhere.
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
