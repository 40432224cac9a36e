import { buildPlace } from '@/test/factories';

import { createPlaceClusterIndex } from './placeClusters';

const SIZE = { width: 390, height: 844 };
const BRISTOL = buildPlace({ name: 'Bristol', lat: 51.455, lng: -2.597, memoryCount: 2 });
const LONDON = buildPlace({ name: 'London', lat: 51.507, lng: -0.128, memoryCount: 5 });

test('overlapping places share a pin on the place with the most memories', () => {
  const clusters = createPlaceClusterIndex([BRISTOL, LONDON]).getClusters({ ...LONDON, zoom: 2 }, SIZE);

  expect(clusters).toMatchObject([{ lat: LONDON.lat, lng: LONDON.lng, memoryCount: 7 }]);
});

test('a cluster splits at its expansion zoom', () => {
  const index = createPlaceClusterIndex([BRISTOL, LONDON]);
  const [cluster] = index.getClusters({ ...LONDON, zoom: 2 }, SIZE);

  expect(index.getClusters({ ...LONDON, zoom: index.getExpansionZoom(cluster) }, SIZE)).toHaveLength(2);
});

test('a view across the antimeridian has the pins of both sides', () => {
  const places = [178, -172].map((lng) => buildPlace({ lat: -16, lng, memoryCount: 1 }));

  expect(createPlaceClusterIndex(places).getClusters({ lat: -16, lng: -177, zoom: 4 }, SIZE)).toHaveLength(2);
});
