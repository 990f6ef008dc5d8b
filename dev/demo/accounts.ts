import type { UserRole } from '@/lib/api/generated';

export const DEMO_EMAIL_DOMAIN = 'aldaba.example';
export const DEMO_PASSWORD = 'aldaba-demo';
export const DEMO_TIME_ZONE = 'America/Mexico_City';

export interface DemoAccount {
  email: string;
  password: string;
  fullName: string;
  role: UserRole;
  supervisor: DemoAccount | null;
  isActive: boolean;
}

export interface DemoCollector extends DemoAccount {
  supervisor: DemoAccount;
}

function defineSupervisor(userName: string, fullName: string): DemoAccount {
  return {
    email: `${userName}@${DEMO_EMAIL_DOMAIN}`,
    password: DEMO_PASSWORD,
    fullName,
    role: 'supervisor',
    supervisor: null,
    isActive: true,
  };
}

function defineCollector(
  userName: string,
  fullName: string,
  supervisor: DemoAccount,
): DemoCollector {
  return { ...defineSupervisor(userName, fullName), role: 'collector', supervisor };
}

const carmen = defineSupervisor('carmen', 'Carmen Villaseñor');
const hector = defineSupervisor('hector', 'Héctor Aguirre');

export const DEMO_ACCOUNTS = {
  carmen,
  mariana: defineCollector('mariana', 'Mariana Robles', carmen),
  diego: defineCollector('diego', 'Diego Paredes', carmen),
  itzel: defineCollector('itzel', 'Itzel Cárdenas', carmen),
  oscar: defineCollector('oscar', 'Óscar Fuentes', carmen),
  hector,
  paola: defineCollector('paola', 'Paola Montiel', hector),
  andres: defineCollector('andres', 'Andrés Zamora', hector),
  bruno: { ...defineCollector('bruno', 'Bruno Salgado', hector), isActive: false },
};
