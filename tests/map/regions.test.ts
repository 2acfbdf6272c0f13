import { getAllBeaches } from '@/catalog/beaches';
import { REGIONS } from '@/map/regions';

const STATE_BY_REGION_NAME: Record<string, string> = {
  Hawaii: 'HI',
  Alaska: 'AK',
  'Puerto Rico': 'PR',
  'U.S. Virgin Islands': 'VI',
  Guam: 'GU',
  'Northern Mariana Islands': 'MP',
  'American Samoa': 'AS',
};

test.each(Object.entries(STATE_BY_REGION_NAME))(
  '%s frames at least 80%% of the beaches of %s',
  (name, state) => {
    const [southWest, northEast] = REGIONS.find((region) => region.name === name)!.corners;
    const beaches = getAllBeaches().filter((beach) => beach.state === state);

    const framedBeaches = beaches
      .filter(({ lat }) => lat >= southWest!.latitude && lat <= northEast!.latitude)
      .filter(({ lon }) => lon >= southWest!.longitude && lon <= northEast!.longitude);

    expect(framedBeaches.length / beaches.length).toBeGreaterThanOrEqual(0.8);
  },
);
