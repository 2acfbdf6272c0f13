type Credit = { name: string; detail: string; url: string };

/** Every source of data that the app shows or ships. Several licences require this credit. */
export const CREDIT_GROUPS: { title: string; credits: Credit[] }[] = [
  {
    title: 'Forecast models',
    credits: [
      {
        name: 'Open-Meteo',
        detail: 'Waves, wind, water and weather, converted and rounded',
        url: 'https://open-meteo.com/',
      },
      {
        name: 'CC BY 4.0',
        detail: 'The license of Open-Meteo’s data',
        url: 'https://creativecommons.org/licenses/by/4.0/',
      },
      {
        name: 'E.U. Copernicus Marine Service',
        detail: 'Météo-France wave and ocean models',
        url: 'https://marine.copernicus.eu/',
      },
      {
        name: 'NOAA NCEP, ECMWF and DWD',
        detail: 'Weather and wave models behind Open-Meteo',
        url: 'https://open-meteo.com/en/licence',
      },
      { name: 'National Weather Service', detail: 'Backup forecast', url: 'https://www.weather.gov/' },
    ],
  },
  {
    title: 'Satellite water temperature',
    credits: [
      {
        name: 'NOAA CoastWatch Great Lakes Node',
        detail: 'Great Lakes surface temperature',
        url: 'https://coastwatch.glerl.noaa.gov/',
      },
      {
        name: 'JPL MUR, NASA MEaSUREs',
        detail: 'Sea surface temperature, via NOAA CoastWatch',
        url: 'https://coastwatch.pfeg.noaa.gov/erddap/',
      },
    ],
  },
  {
    title: 'Tides and buoys',
    credits: [
      {
        name: 'NOAA Tides & Currents',
        detail: 'Tide predictions',
        url: 'https://tidesandcurrents.noaa.gov/',
      },
      {
        name: 'NOAA National Data Buoy Center',
        detail: 'Buoy and station reports',
        url: 'https://www.ndbc.noaa.gov/',
      },
      {
        name: 'Neaps tide database',
        detail: 'List of tide stations',
        url: 'https://github.com/openwatersio/tide-database',
      },
    ],
  },
  {
    title: 'Official notices',
    credits: [
      {
        name: 'National Weather Service',
        detail: 'Alerts, rip current and swim risk',
        url: 'https://www.weather.gov/safety/ripcurrent',
      },
      { name: 'U.S. EPA', detail: 'UV index', url: 'https://www.epa.gov/sunsafety' },
    ],
  },
  {
    title: 'Marine life',
    credits: [
      {
        name: 'iNaturalist',
        detail: 'Public observations. Each photo names its photographer and license',
        url: 'https://www.inaturalist.org/',
      },
    ],
  },
  {
    title: 'Beach catalog',
    credits: [
      { name: 'U.S. EPA', detail: 'BEACH Program beach list', url: 'https://www.epa.gov/beaches' },
      {
        name: 'USGS',
        detail: 'Geographic Names Information System',
        url: 'https://www.usgs.gov/us-board-on-geographic-names',
      },
      { name: 'Wikidata', detail: 'Beach names and locations, CC0', url: 'https://www.wikidata.org/' },
      {
        name: 'California Coastal Commission',
        detail: 'Coastal access points',
        url: 'https://www.coastal.ca.gov/',
      },
      {
        name: 'OpenStreetMap contributors',
        detail: 'Time zone boundaries, ODbL',
        url: 'https://www.openstreetmap.org/copyright',
      },
    ],
  },
  {
    title: 'Map and towns',
    credits: [
      {
        name: 'GSHHG, Wessel and Smith',
        detail: 'Shorelines and borders, LGPL',
        url: 'https://www.soest.hawaii.edu/pwessel/gshhg/',
      },
      {
        name: 'National Weather Service',
        detail: 'Coastal water boundaries',
        url: 'https://www.weather.gov/gis/MarineZones',
      },
      { name: 'GeoNames', detail: 'Town names, CC BY 4.0', url: 'https://www.geonames.org/' },
      { name: 'U.S. Census Bureau', detail: 'Gazetteer of places', url: 'https://www.census.gov/' },
    ],
  },
];
