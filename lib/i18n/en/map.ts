import type { es } from '../es';

export const map: typeof es.map = {
  title: 'Map',
  guarantee: 'Guarantee',
  recenter: 'Center on my location',
  fitRoute: 'Show the whole route',
  visitPin: 'Visit %{number}: %{name}, %{status}',
  guaranteePin: 'Guarantee: %{description}',
  nextVisit: 'Next visit',
  finished: { title: 'Route complete', message: 'No pending visits left.' },
  closed: { title: 'Route closed', message: 'It is read-only.' },
  unlocated: {
    count: { one: '1 visit without coordinates', other: '%{count} visits without coordinates' },
    showList: 'See list',
    title: 'Visits without coordinates',
    subtitle: 'A pin appears once the borrower is located.',
  },
  unavailable: {
    title: 'This version has no map',
    message:
      'The route, GPS and distances work as usual. Ask your company for a version with the map.',
  },
};
