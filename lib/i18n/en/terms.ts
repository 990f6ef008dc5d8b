import type { es } from '../es';

export const terms: typeof es.terms = {
  outcome: {
    contact: 'Contact',
    promise: 'Promise to pay',
    absent: 'Absent',
    refused: 'Refused',
    wrong_address: 'Wrong address',
    paid_claimed: 'Says already paid',
  },
  visitStatus: {
    pending: 'Pending',
    visited: 'Visited',
    not_located: 'Not located',
    reassigned: 'Reassigned',
  },
  guaranteeKind: { real_estate: 'Real estate', vehicle: 'Vehicle', other: 'Other' },
  photoTag: {
    facade: 'Facade',
    surroundings: 'Surroundings',
    guarantee: 'Guarantee',
    document: 'Document',
  },
  productKind: {
    settlement_discount: 'Settlement discount',
    payment_plan: 'Payment plan',
    restructure: 'Restructure',
  },
  offerResponse: {
    accepted: 'Accepted',
    considering: 'Considering',
    rejected: 'Rejected',
    no_solution: 'No solution',
  },
  syncState: { local: 'Local', uploading: 'Uploading', synced: 'Synced', failed: 'Failed' },
  reviewFlag: {
    off_site: 'Off-site',
    no_gps: 'No GPS',
    promise_exceeds_balance: 'Promise exceeds balance',
    outside_contact_hours: 'Outside contact hours',
    mock_location: 'Mock location',
  },
};
