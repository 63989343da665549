import { statusAt } from '@core/schedule';
import type { ScheduleEntry } from '@data/schedule';
import { useSchedule } from '@state/schedule';
import { ActionButton } from '@ui/ActionButton';
import { EmptyState } from '@ui/EmptyState';
import { ListHeading } from '@ui/ListRow';
import { Loaded } from '@ui/Loaded';
import { Page } from '@ui/Page';
import { useNow } from '@ui/useNow';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import { PretendAlarm } from './PretendNotifications';
import { ScheduledRow } from './ScheduledRow';

function sectionsOf(
  schedule: ScheduleEntry[],
  now: Date,
): { title: string; data: ScheduleEntry[] }[] {
  const isUpcoming = (entry: ScheduleEntry): boolean => statusAt(entry, now) === 'upcoming';
  return [
    { title: 'Upcoming', data: schedule.filter(isUpcoming) },
    { title: 'Past', data: schedule.filter((entry) => !isUpcoming(entry)).reverse() },
  ].filter(({ data }) => data.length > 0);
}

export function ScheduledScreen(): ReactElement {
  const now = useNow();
  return (
    <Page title="Scheduled walks" scroll={false}>
      <Loaded query={useSchedule()}>
        {(schedule) =>
          schedule.length === 0 ? (
            <EmptyState
              icon="calendar-blank-outline"
              title="Nothing is scheduled"
              text="Open a route, or a walk in History, and choose Schedule."
            >
              <ActionButton onPress={() => router.dismissTo('/')}>Plan a loop</ActionButton>
            </EmptyState>
          ) : (
            <SectionList
              sections={sectionsOf(schedule, now)}
              ListFooterComponent={PretendAlarm}
              stickySectionHeadersEnabled={false}
              renderSectionHeader={({ section }) => <ListHeading title={section.title} />}
              renderItem={({ item }) => <ScheduledRow entry={item} now={now} />}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
