import type { PortfolioCredit } from '@/dev/backend/portfolio';
import { offsetPoint } from '@/dev/demo/addresses';
import { buildDemoCredit } from '@/dev/demo/credits';
import type { CreditTemplate } from '@/dev/demo/templates';
import { generateTerritories } from '@/dev/demo/territories';
import { DEFAULT_SETTINGS } from '@/dev/fakes/device';
import { queryDatabase } from '@/e2e/support/database';
import { buildCredit, buildGuarantee } from '@/e2e/support/factories';
import { assignRoute } from '@/e2e/support/routes';
import type { TestTeam, TestUser } from '@/e2e/support/users';
import { MAX_AMOUNT_CENTS } from '@/lib/domain/money';

const ADDRESS_POINT = DEFAULT_SETTINGS.position;

export const NEARBY_POINT = offsetPoint(ADDRESS_POINT, -24, -32);
export const OFF_SITE_POINT = offsetPoint(ADDRESS_POINT, -312, -416);

const REALISTIC_CREDIT: CreditTemplate = {
  ...buildCredit(),
  installmentCents: 150_000,
  history: [],
  guarantees: [
    buildGuarantee(),
    buildGuarantee({
      kind: 'real_estate',
      description: 'Departamento de 68 m²',
      addressText: 'Castilla 55, Álamos, Benito Juárez, CDMX, 03400',
      point: offsetPoint(ADDRESS_POINT, 900, 700),
    }),
  ],
};

const EXTREME_CREDIT: CreditTemplate = {
  ...REALISTIC_CREDIT,
  borrowerName: 'Guadalupe Concepción Montes de Oca y Villaseñor de la Cuesta',
  addressText:
    'Prolongación División del Norte 4551, edificio C, int. 1204, San Lorenzo La Cebada, Xochimilco, CDMX, 16035',
  balanceCents: MAX_AMOUNT_CENTS,
  pastDueCents: MAX_AMOUNT_CENTS,
  installmentCents: 12_000_000_000,
};

export interface Scenario extends TestTeam {
  /** The first visit. It has statement lines and guarantees. */
  credit: PortfolioCredit;
  /** The second visit. It has no coordinates, phone, payments, statement lines or guarantees. */
  minimalCredit: PortfolioCredit;
  otherCredits: PortfolioCredit[];
  /** The amount of a promise, and the monthly capacity of an offer, for `credit`. */
  amountCents: number;
}

function buildUniqueCredit(template: CreditTemplate, today: string): PortfolioCredit {
  const credit = buildDemoCredit({ ...template, id: buildCredit().id }, today, today);

  return { ...credit, originalAmountCents: Math.min(credit.originalAmountCents, MAX_AMOUNT_CENTS) };
}

async function extendName(user: TestUser): Promise<TestUser> {
  const fullName = `${user.fullName} Fernández de Córdova y Ladrón de Guevara Ruiz`;

  await queryDatabase('update users set full_name = $1 where id = $2', [fullName, user.id]);

  return { ...user, fullName };
}

/** Gives the team's collector a route for today, with every visit pending. */
export async function createScenario(team: TestTeam, hasExtremeData: boolean): Promise<Scenario> {
  const credit = buildUniqueCredit(hasExtremeData ? EXTREME_CREDIT : REALISTIC_CREDIT, team.today);
  const minimalCredit = buildCredit({
    borrowerName: 'Teresa Núñez Salas',
    addressText: 'Privada de Soria 7, Álamos, Benito Juárez, CDMX, 03400',
    balanceCents: 1_290_050,
    daysPastDue: 1,
    point: null,
    phone: null,
    lastPaymentOn: null,
    lastPaymentCents: null,
  });
  // The generated credits of the first territory, which follow its named cases.
  const otherCredits = generateTerritories()
    .flatMap((territory) => territory.credits)
    .slice(20, 32)
    .map((template) => buildUniqueCredit(template, team.today));
  const scenario = { ...team, credit, minimalCredit, otherCredits, amountCents: 100_000 };

  await assignRoute(team.collector, [credit, minimalCredit, ...otherCredits]);

  if (!hasExtremeData) {
    return scenario;
  }

  return {
    ...scenario,
    supervisor: await extendName(team.supervisor),
    collector: await extendName(team.collector),
    colleague: await extendName(team.colleague),
    amountCents: MAX_AMOUNT_CENTS,
  };
}
