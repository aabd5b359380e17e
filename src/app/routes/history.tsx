import { RootStack } from '@/app/root-stack';
import { PhotoComparisonScreen } from '@/features/photo-timeline/photo-comparison-screen';
import { PhotoTimelineScreen } from '@/features/photo-timeline/photo-timeline-screen';
import { ReportScreen } from '@/features/report/report-screen';
import { SearchScreen } from '@/features/search/search-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `entryIds` can be in either order. */
      PhotoComparison: { typeId: string; entryIds: [string, string] };
    }
  }
}

export const historyRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Search" component={SearchScreen} />
    <RootStack.Screen name="PhotoTimeline" component={PhotoTimelineScreen} />
    <RootStack.Screen name="PhotoComparison" component={PhotoComparisonScreen} />
    <RootStack.Screen name="Report" component={ReportScreen} />
  </RootStack.Group>
);
