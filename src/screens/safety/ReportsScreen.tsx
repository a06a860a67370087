import type { ReactElement } from 'react';
import { useReports } from '../../api/reports';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useOpenPage } from '../../hooks/useOpenPage';
import { useTheme } from '../../styles/useTheme';
import { ReportCard } from './components/ReportCard';

export function ReportsScreen(): ReactElement {
  const { tw } = useTheme();
  const query = useReports();
  const openPage = useOpenPage();
  return (
    <Screen>
      <ScreenHeader title="My reports" />
      <PagedList
        query={query}
        renderItem={({ item }) => <ReportCard report={item} />}
        skeleton={
          <Skeleton>
            {[0, 1, 2].map(index => (
              <SkeletonBlock
                key={index}
                style={tw`h-32 mx-5 mt-3 rounded-media`}
              />
            ))}
          </Skeleton>
        }
        empty={
          <EmptyState
            icon="flag-outline"
            title="You haven't reported anything."
            description="To report a spot, a comment or an account, open its menu."
            action={{
              label: 'Read the community rules',
              onPress: () => openPage('/terms'),
            }}
          />
        }
      />
    </Screen>
  );
}
