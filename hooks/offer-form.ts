import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import type { Credit, SolutionProduct } from '@/lib/api/generated';
import { formatMoney } from '@/lib/domain/money';
import { evaluateProducts, parseCapacity, type ProductResponse } from '@/lib/domain/offers';

const CAPACITY_DEBOUNCE_MS = 300;

export type OfferForm = ReturnType<typeof useOfferForm>;

/** Holds the capacity, the products evaluated at it, the selected product and the response. */
export function useOfferForm(products: SolutionProduct[], credit: Credit) {
  const [capacityText, setCapacityText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');
  const [scheduleEvaluation] = useState(() => debounce(setDebouncedText, CAPACITY_DEBOUNCE_MS));
  const [productId, setProductId] = useState<string | null>(null);
  const [response, setResponse] = useState<ProductResponse | null>(null);
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => () => scheduleEvaluation.cancel(), [scheduleEvaluation]);

  const typedCents = parseCapacity(capacityText).cents;
  const { cents: capacityCents, error } = parseCapacity(debouncedText);
  const evaluation = useMemo(
    () => (capacityCents === null ? null : evaluateProducts(products, credit, capacityCents)),
    [products, credit, capacityCents],
  );

  const quotes = evaluation?.quotes ?? [];
  const selectedQuote =
    quotes.length === 1 ? quotes[0] : quotes.find((quote) => quote.productId === productId);

  function changeCapacityText(text: string): void {
    setCapacityText(text);
    scheduleEvaluation(text);
    setIsStarted(true);
    // The borrower responded to the terms of the previous capacity.
    setResponse(null);
  }

  function applyCapacity(cents: number): void {
    changeCapacityText(formatMoney(cents));
    scheduleEvaluation.flush();
  }

  /** Evaluates the typed amount at once, and shows the user how it was read. */
  function finishCapacityEdit(): void {
    scheduleEvaluation.flush();

    if (typedCents !== null) {
      setCapacityText(formatMoney(typedCents));
    }
  }

  return {
    capacityText,
    capacityCents,
    capacityError: error === 'required' ? null : error,
    /** Null without a valid capacity. */
    evaluation,
    /** True while `evaluation` belongs to another amount than the typed one. */
    isStale: typedCents !== capacityCents,
    isStarted,
    selectedQuote,
    response,
    changeCapacityText,
    applyCapacity,
    finishCapacityEdit,
    selectProduct: setProductId,
    selectResponse: setResponse,
  };
}
