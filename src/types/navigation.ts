import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Reel } from './entities';
import type { MomentDraft } from './momentDraft';
import type { CalendarDate } from './time';

export type HubRouteName = 'Timeline' | 'People' | 'Reels' | 'Profile';

export interface MomentEditParams {
  /** The moment to edit. A new moment has none. */
  momentId?: string;
  /** Set when "Mark happened" has just created the moment `momentId`. */
  isFromPlan?: boolean;
  /** Initial day of a new moment. */
  date?: CalendarDate;
  /** Initial person of a new moment. */
  personId?: string;
  /** The draft of the form that was open when the app was killed. */
  restoredDraft?: MomentDraft;
  /** Set by FilmSearch when it returns. */
  selectedFilmId?: string;
}

export type RouteParams = {
  Timeline: undefined;
  People: undefined;
  Reels: undefined;
  Profile: undefined;
  Day: { date: CalendarDate };
  /** The initial query and year filter. */
  Search: { query: string; year: number } | undefined;
  MomentDetail: { momentId: string };
  MomentEdit: MomentEditParams;
  PhotoViewer: { momentId: string; photoIndex: number };
  FilmSearch: undefined;
  PersonProfile: { personId: string };
  /** `name` is the initial name of a new person. */
  PersonEdit: { personId?: string; name?: string };
  PersonMerge: { personId: string };
  PlanDetail: { planId: string };
  /** `id` is the plan or reminder to edit. `title`, `personId` and `date` are initial values of a new one. */
  PlanEdit: { kind: 'plan' | 'reminder'; id?: string; title?: string; personId?: string; date?: CalendarDate };
  ReelCreate: { scope?: Reel['scope']; scopeRef?: string };
  ReelDetail: { reelId: string };
  PosterCreate: { momentId: string } | { personId: string };
  PosterDetail: { posterId: string };
  YearInReview: undefined;
  BackupExport: undefined;
  BackupImport: undefined;
  Storage: undefined;
  Privacy: undefined;
  Attribution: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<RouteParams, RouteName>;

export type Navigation = NativeStackNavigationProp<RouteParams>;

export type NavigationRef = NavigationContainerRefWithCurrent<RouteParams>;
