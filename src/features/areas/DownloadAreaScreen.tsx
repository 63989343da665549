import { buildSettings } from '@lib/buildSettings';
import { useOfferedRegions } from '@state/areaOffers';
import { EmptyState } from '@ui/EmptyState';
import { Loaded } from '@ui/Loaded';
import { Page } from '@ui/Page';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AreaPicker } from './AreaPicker';

function Offers(): ReactElement {
  const params = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const [lat, lon] = [parseFloat(params.lat ?? ''), parseFloat(params.lon ?? '')];
  const wanted = Math.abs(lat) <= 85 && Math.abs(lon) <= 180 ? { lat, lon } : null;
  return (
    <Loaded query={useOfferedRegions()}>
      {(regions) =>
        regions.length > 0 ? (
          <AreaPicker regions={regions} wanted={wanted} />
        ) : (
          <EmptyState icon="map-search-outline" title="No areas are on offer yet" />
        )
      }
    </Loaded>
  );
}

export function DownloadAreaScreen(): ReactElement {
  return (
    <Page title="Download area" scroll={false}>
      {buildSettings.areaHost ? (
        <Offers />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title="Downloads are not set up"
          text="This build of the app has no download host. The included area still works offline."
        />
      )}
    </Page>
  );
}
