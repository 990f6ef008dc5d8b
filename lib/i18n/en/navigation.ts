import type { es } from '../es';

export const navigation: typeof es.navigation = {
  tabs: {
    route: 'Route',
    map: 'Map',
    sync: 'Sync',
    team: 'Team',
    review: 'Review',
    profile: 'Profile',
  },
  notFound: {
    title: 'This screen does not exist',
    message: 'The link you opened is incomplete or no longer valid.',
    goHome: 'Go to home',
  },
};
