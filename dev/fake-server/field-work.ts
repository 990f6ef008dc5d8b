import { z } from 'zod';

import type {
  LocationReceipt,
  Offer,
  OfferRequest,
  PhotoReceipt,
  Procedure,
  Visit,
} from '@/lib/api/generated';
import { zLocationRequest, zPhotoRequest, zProcedureRequest } from '@/lib/api/generated/zod.gen';
import { getLocalDate, getLocalTime } from '@/lib/domain/dates';
import { createGeoPoint } from '@/lib/domain/distance';
import { applyCapture, getRegisteredPoint } from '@/lib/domain/pin-point';
import { MAX_PHOTO_COUNT } from '@/lib/domain/procedure-form';
import { computeReview } from '@/lib/domain/review-flags';
import { getVisitStatus } from '@/lib/domain/visit-status';

import { getRow, HttpError, type Call } from './endpoint';

const coordinateFieldSchema = z.coerce.number().nullable().default(null);
const photoFieldsSchema = zPhotoRequest
  .omit({ file: true })
  .extend({ lat: coordinateFieldSchema, lng: coordinateFieldSchema });

function getOwnVisit({ data, account }: Call, visitId: string) {
  const isOwnVisit = ({ routeId }: Visit) =>
    getRow(data.routes, routeId, 'route').collectorId === account.user.id;
  const visit = getRow(data.visits.filter(isOwnVisit), visitId, 'visit');
  const credit = getRow(data.credits, visit.creditId, 'credit');

  return { visit, credit, borrower: getRow(data.borrowers, credit.borrowerId, 'borrower') };
}

function createOffer(request: OfferRequest, procedureId: string): Offer {
  return {
    procedureId,
    productId: null,
    productName: null,
    appliedKind: null,
    termMonths: null,
    paymentCents: null,
    settlementCents: null,
    totalCents: null,
    balanceCents: null,
    balanceAsOfDate: null,
    firstPaymentDate: null,
    signature: null,
    ...request,
  };
}

export function createProcedure(call: Call): Procedure {
  const {
    data,
    account: { user },
  } = call;
  const { isMockLocation, offer, ...request } = zProcedureRequest.parse(call.body);
  const { visit, credit, borrower } = getOwnVisit(call, request.visitId);
  const storedProcedure = data.procedures.find(({ id }) => id === request.id);

  if (storedProcedure) {
    return storedProcedure;
  }

  const fields = {
    contactPerson: null,
    promiseCents: null,
    promiseDate: null,
    lat: null,
    lng: null,
    accuracyM: null,
    ...request,
  };
  const point = createGeoPoint(fields.lat, fields.lng);
  const procedure: Procedure = {
    ...fields,
    ...computeReview({
      fix: point && { ...point, isMocked: isMockLocation === true },
      registeredPoint: getRegisteredPoint(borrower),
      promiseCents: fields.promiseCents,
      balanceCents: credit.balanceCents,
      localTime: getLocalTime(request.createdAt, user.timeZone),
      contactHours: data.company.contactHours,
    }),
    notes: request.notes ?? '',
    collectorId: user.id,
    collectorName: user.fullName,
    createdAt: new Date(request.createdAt).toISOString(),
    localDate: getLocalDate(request.createdAt, user.timeZone),
    serverAt: new Date().toISOString(),
    reviewedAt: null,
    reviewedByName: null,
    offer: offer ? createOffer(offer, request.id) : null,
    photos: [],
  };
  const isNewest = data.procedures.every(
    ({ visitId, createdAt }) => visitId !== visit.id || createdAt <= procedure.createdAt,
  );

  data.procedures.push(procedure);

  if (isNewest) {
    visit.status = getVisitStatus(visit.status, procedure.outcome);
  }

  return procedure;
}

/** Stores the photo's fields and discards its file. */
export function createPhoto({ data, account, pathId, body }: Call): PhotoReceipt {
  const fields = photoFieldsSchema.parse(body);
  const ownProcedures = data.procedures.filter(
    ({ collectorId }) => collectorId === account.user.id,
  );
  const procedure = getRow(ownProcedures, pathId, 'procedure');
  const receipt = { id: fields.id, remoteUrl: `/photos/${fields.id}` };

  if (procedure.photos.some(({ id }) => id === fields.id)) {
    return receipt;
  }

  if (procedure.photos.length >= MAX_PHOTO_COUNT) {
    throw new HttpError(409, 'photo_limit_reached');
  }

  procedure.photos = [...procedure.photos, { ...fields, ...receipt, procedureId: procedure.id }];

  return receipt;
}

export function createLocation(call: Call): LocationReceipt {
  const { data } = call;
  const request = zLocationRequest.parse(call.body);
  const { borrower } = getOwnVisit(call, request.visitId);
  const target = request.guaranteeId
    ? getRow(data.guarantees, request.guaranteeId, 'guarantee')
    : borrower;

  if (!data.locations.some(({ id }) => id === request.id)) {
    data.locations.push(request);
    Object.assign(target, applyCapture(target, { accuracyM: null, ...request }));
  }

  return { id: request.id };
}
