import { Inject, Injectable } from '@nestjs/common';
import type { Caller } from '../auth/caller.js';
import { convertToUtc, getLocalTime } from '../common/time.js';
import { type Config, getContactHours } from '../config/config.js';
import { CONFIG } from '../config/config.module.js';
import { ApiException } from '../errors/api-exception.js';
import { PortfolioService } from '../portfolio/portfolio.service.js';
import { type OwnVisit, VisitsService } from '../visits/visits.service.js';
import { computeDistanceM } from './distance.js';
import type { Offer, OfferRequest } from './offers.schemas.js';
import { ProcedureReaderService } from './procedure-reader.service.js';
import { assertNotesPresent, assertPromiseInWindow } from './procedure-rules.js';
import { type NewProcedure, ProcedureWriterService } from './procedure-writer.service.js';
import type { Procedure, ProcedureRequest } from './procedures.schemas.js';
import { computeReviewFlags } from './review-flags.js';

@Injectable()
export class ProceduresService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly portfolio: PortfolioService,
    private readonly visits: VisitsService,
    private readonly reader: ProcedureReaderService,
    private readonly writer: ProcedureWriterService,
  ) {}

  async createProcedure(collector: Caller, request: ProcedureRequest): Promise<Procedure> {
    assertNotesPresent(request);
    assertPromiseInWindow(request);

    const visit = await this.visits.getOwnVisit(collector.id, request.visitId);
    if (visit.creditId !== request.creditId) {
      throw new ApiException('validation_failed', 'creditId is not the credit of visitId');
    }

    const procedure = await this.buildProcedure(collector, request, visit);
    const { utcOffsetMinutes } = getLocalTime(request.createdAt);

    const serverAt = await this.writer.insertProcedure(procedure, utcOffsetMinutes);
    if (serverAt === undefined) {
      return this.getDuplicate(collector, request.id);
    }

    return { ...procedure, serverAt };
  }

  private async buildProcedure(
    collector: Caller,
    request: ProcedureRequest,
    visit: OwnVisit,
  ): Promise<NewProcedure> {
    const distanceM = computeDistanceM(request, visit.registeredLocation);
    const reviewFlags = computeReviewFlags(request, {
      distanceM,
      balanceCents: visit.balanceCents,
      contactHours: getContactHours(this.config),
    });

    return {
      id: request.id,
      visitId: request.visitId,
      creditId: request.creditId,
      collectorId: collector.id,
      collectorName: collector.fullName,
      createdAt: convertToUtc(request.createdAt),
      localDate: getLocalTime(request.createdAt).date,
      outcome: request.outcome,
      contactPerson: request.contactPerson,
      notes: request.notes,
      promiseCents: request.promiseCents,
      promiseDate: request.promiseDate,
      lat: request.lat,
      lng: request.lng,
      accuracyM: request.accuracyM,
      distanceM,
      reviewFlags,
      reviewedAt: null,
      reviewedByName: null,
      offer: request.offer && (await this.buildOffer(request.id, request.offer)),
      photos: [],
    };
  }

  /**
   * Fills in what the request omits, except the balance: the server's may be newer than the one
   * that the borrower was shown, and the collector may no longer have access to it.
   */
  private async buildOffer(procedureId: string, offer: OfferRequest): Promise<Offer> {
    const product =
      offer.productId === null ? undefined : await this.portfolio.findProduct(offer.productId);

    return {
      ...offer,
      procedureId,
      productName: offer.productName ?? product?.name ?? null,
      appliedKind: offer.appliedKind ?? product?.kind ?? null,
      totalCents: offer.totalCents ?? offer.settlementCents,
    };
  }

  private async getDuplicate(collector: Caller, procedureId: string): Promise<Procedure> {
    const procedure = await this.reader.getProcedure(procedureId);
    if (procedure.collectorId !== collector.id) {
      throw new ApiException('id_conflict');
    }

    return procedure;
  }
}
