import { useState } from 'react';
import Segments from '../../components/controls/Segments';
import Card from '../../components/layout/Card';
import EmptyState from '../../components/layout/EmptyState';
import Loaded from '../../components/layout/Loaded';
import Page from '../../components/layout/Page';
import Unhurried from '../../components/layout/Unhurried';
import ActivityMap from '../../components/places/ActivityMap';
import PlaceList from '../../components/places/PlaceList';
import AppText from '../../components/text/AppText';
import Badge from '../../components/text/Badge';
import FigureGrid from '../../components/text/FigureGrid';
import Notice from '../../components/text/Notice';
import TripFilterBar from '../../components/trip/TripFilterBar';
import { AFRESH, useActivity, useActivityLines, useActivityPlaces } from '../../store/places';
import { usePrefs } from '../../store/prefs';
import { distanceFigure } from '../../utils/units';
import { countText } from '../../utils/words';
import { useAskAboutPlace } from '../usePlaceActions';
import { useTripFilter } from './useTripFilter';

const NO_ROUTES = 'No routes to show. Change the filter, or record a trip.';
const NONE = [];

const VIEWS = [
  { layer: 'often', name: 'How often' },
  { layer: 'steep', name: 'How steep' },
  { layer: 'noted', name: 'Observations' },
];
const LISTS = {
  steep: { title: 'Slopes', none: 'No slope is known well enough yet. That says nothing about the way.' },
  noted: { title: 'Noted places', none: 'These trips have no observations with a sure position.' },
};

function Totals({ activity, units }) {
  const figures = [
    { label: 'Trips', value: String(activity.tripCount) },
    { label: 'Distance', tone: 'accentInk', ...distanceFigure(activity.distanceM, units) },
  ];
  return (
    <Card>
      {activity.isDemo && <Badge label="Demo rides" tone="info" />}
      <FigureGrid figures={figures} minCellWidth={110} />
    </Card>
  );
}

function Layer({ layer, filter, activity }) {
  const { units, mapStyle, steepPct } = usePrefs();
  const askAboutPlace = useAskAboutPlace();
  const [focus, setFocus] = useState(null);
  const scope = { layer, filter, isDemo: activity.isDemo };
  const query = useActivityLines(scope);
  const list = LISTS[layer];
  const { currentData: places } = useActivityPlaces({ ...scope, steepPct }, { ...AFRESH, skip: !list });

  function showPlace(place) {
    setFocus({ layer, positions: place.line ?? [place.position] });
    askAboutPlace(place);
  }

  return (
    <>
      <Loaded query={query}>
        {({ opening }) => (
          <ActivityMap
            {...{ layer, opening, units, mapStyle }}
            lines={query.lines ?? NONE}
            places={places ?? NONE}
            focus={focus?.layer === layer ? focus : null}
            onPressPlace={(placeId) => askAboutPlace(places.find(({ id }) => id === placeId))}
          />
        )}
      </Loaded>
      {!list && <Totals activity={activity} units={units} />}
      {list && places?.length > 0 && (
        <Unhurried key={layer}>
          <PlaceList title={list.title} {...{ places, units }} onPress={showPlace} />
        </Unhurried>
      )}
      {list && places?.length === 0 && <AppText tone="inkSoft">{list.none}</AppText>}
    </>
  );
}

export default function ActivityMapScreen({ navigation, route }) {
  const [view, setView] = useState(VIEWS[0]);
  const { filter, ...filterBar } = useTripFilter(route.params?.filter);
  const query = useActivity(filter);
  return (
    <Page title="Activity map" onBack={() => navigation.goBack()}>
      <TripFilterBar filter={filter} {...filterBar} />
      <Loaded query={{ ...query, data: query.currentData }}>
        {(activity) =>
          activity.tripCount > 0 ? (
            <>
              <Segments label="Show" options={VIEWS} chosen={view} onChoose={setView} />
              {activity.waitingCount > 0 && (
                <Notice
                  icon="hourglass-outline"
                  text={`Still adding ${countText(activity.waitingCount, 'trip')} to the map.`}
                />
              )}
              {/* A new filter gets a new map, fitted to its own routes. */}
              <Layer key={JSON.stringify(filter)} layer={view.layer} {...{ filter, activity }} />
            </>
          ) : (
            <EmptyState icon="flame-outline" text={NO_ROUTES} />
          )
        }
      </Loaded>
    </Page>
  );
}
