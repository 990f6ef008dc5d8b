import { randomUUID } from 'node:crypto';

import { openApiSession } from '@/dev/backend/api-session';
import type { PortfolioCredit } from '@/dev/backend/portfolio';
import { drawPhoto } from '@/dev/demo/photos';
import type { PhotoTag, Procedure, ProcedureRequest } from '@/lib/api/generated';
import { formatInstantWithOffset, getLocalDate } from '@/lib/domain/dates';

import { getVisitId } from './routes';
import { getRunAddresses } from './run-addresses';
import type { TestUser } from './users';

const MS_PER_DAY = 86_400_000;

interface ProcedureOptions extends Partial<ProcedureRequest> {
  /** The collector needs a route with the credit on that day. */
  daysAgo?: number;
  photoTags?: PhotoTag[];
}

/** Sends a procedure straight to the API. By default it is an absence, recorded now at the address. */
export async function postProcedure(
  collector: TestUser,
  credit: PortfolioCredit,
  { daysAgo = 0, photoTags = [], ...overrides }: ProcedureOptions = {},
): Promise<Procedure> {
  const api = await openApiSession(getRunAddresses().apiUrl, collector);
  const createdAt = formatInstantWithOffset(Date.now() - daysAgo * MS_PER_DAY, collector.timeZone);

  const procedure = await api.createProcedure({
    id: randomUUID(),
    visitId: await getVisitId(credit, getLocalDate(createdAt, collector.timeZone)),
    creditId: credit.id,
    createdAt,
    outcome: 'absent',
    accuracyM: 8,
    ...credit.point,
    ...overrides,
  });

  for (const [index, tag] of photoTags.entries()) {
    const file = await drawPhoto(tag, index);
    const metadata = { id: randomUUID(), procedureId: procedure.id, tag, takenAt: createdAt };

    await api.uploadPhoto(metadata, (form, fieldName) => form.append(fieldName, file));
  }

  return procedure;
}
