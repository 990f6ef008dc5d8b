import type { Borrower, Credit } from '@/lib/api/generated';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

interface SearchableVisit {
  borrower: Pick<Borrower, 'fullName' | 'addressText'>;
  credit: Pick<Credit, 'id'>;
}

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Whether each word of `searchText` is in the name, the address or the credit number. */
export function matchesSearch({ borrower, credit }: SearchableVisit, searchText: string): boolean {
  const visitText = normalizeText(`${borrower.fullName} ${borrower.addressText} ${credit.id}`);
  const words = normalizeText(searchText).split(/[\s,]+/);

  return words.every((word) => visitText.includes(word));
}
