import { buildUser } from './factories';

export const PASSWORD = 'test-password';

export const SUPERVISOR = buildUser({
  email: 'carmen@example.com',
  fullName: 'Carmen Villaseñor',
  role: 'supervisor',
});

const TEAM = { supervisorId: SUPERVISOR.id, supervisorName: SUPERVISOR.fullName };

export const COLLECTOR = buildUser({
  ...TEAM,
  email: 'mariana@example.com',
  fullName: 'Mariana Robles',
});

export const SECOND_COLLECTOR = buildUser({
  ...TEAM,
  email: 'diego@example.com',
  fullName: 'Diego Paredes',
});
