import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AttributionScreen } from '../screens/AttributionScreen';
import { BackupExportScreen } from '../screens/BackupExportScreen';
import { BackupImportScreen } from '../screens/BackupImportScreen';
import { DayScreen } from '../screens/DayScreen';
import { FilmSearchScreen } from '../screens/FilmSearchScreen';
import { MomentDetailScreen } from '../screens/MomentDetailScreen';
import { MomentEditScreen } from '../screens/MomentEditScreen';
import { PeopleScreen } from '../screens/PeopleScreen';
import { PersonEditScreen } from '../screens/PersonEditScreen';
import { PersonMergeScreen } from '../screens/PersonMergeScreen';
import { PersonProfileScreen } from '../screens/PersonProfileScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PlanDetailScreen } from '../screens/PlanDetailScreen';
import { PlanEditScreen } from '../screens/PlanEditScreen';
import { PosterCreateScreen } from '../screens/PosterCreateScreen';
import { PosterDetailScreen } from '../screens/PosterDetailScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ReelCreateScreen } from '../screens/ReelCreateScreen';
import { ReelDetailScreen } from '../screens/ReelDetailScreen';
import { ReelsScreen } from '../screens/ReelsScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { StorageScreen } from '../screens/StorageScreen';
import { TimelineScreen } from '../screens/TimelineScreen';
import { YearInReviewScreen } from '../screens/YearInReviewScreen';
import type { RouteParams } from '../types/navigation';
import { useHubBackButton } from './useHubBackButton';

const Stack = createNativeStackNavigator<RouteParams>();

/** From iOS 26 a swipe anywhere goes back, which would compete with the week strip and the video's scrubber. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function RootStack(): ReactNode {
  useHubBackButton();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group screenOptions={{ animation: 'none' }}>
        <Stack.Screen name="Timeline" component={TimelineScreen} />
        <Stack.Screen name="People" component={PeopleScreen} />
        <Stack.Screen name="Reels" component={ReelsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
      </Stack.Group>
      <Stack.Group>
        <Stack.Screen name="Day" component={DayScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="MomentDetail" component={MomentDetailScreen} />
        <Stack.Screen name="PersonProfile" component={PersonProfileScreen} />
        <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
        <Stack.Screen name="ReelDetail" component={ReelDetailScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="PosterDetail" component={PosterDetailScreen} />
        <Stack.Screen name="YearInReview" component={YearInReviewScreen} />
        <Stack.Screen name="BackupExport" component={BackupExportScreen} />
        <Stack.Screen name="BackupImport" component={BackupImportScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Attribution" component={AttributionScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ presentation: 'modal' }}>
        <Stack.Screen name="MomentEdit" component={MomentEditScreen} />
        <Stack.Screen name="FilmSearch" component={FilmSearchScreen} />
        <Stack.Screen name="PersonEdit" component={PersonEditScreen} />
        <Stack.Screen name="PersonMerge" component={PersonMergeScreen} />
        <Stack.Screen name="PlanEdit" component={PlanEditScreen} />
        <Stack.Screen name="ReelCreate" component={ReelCreateScreen} />
        <Stack.Screen name="PosterCreate" component={PosterCreateScreen} />
      </Stack.Group>
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ presentation: 'fullScreenModal', animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}
