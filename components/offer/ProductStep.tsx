import { useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Section } from '@/components/ui/Section';
import { StackHeader } from '@/components/ui/StackHeader';
import { spacing } from '@/constants/spacing';
import type { OfferForm } from '@/hooks/offer-form';
import { useTranslation } from '@/hooks/translation';
import type { SolutionProduct } from '@/lib/api/generated';
import { formatMoney } from '@/lib/domain/money';
import type { Quote } from '@/lib/domain/offers';

import { CapacityField } from './CapacityField';
import { NoQuoteState } from './NoQuoteState';
import { OtherAmountList } from './OtherAmountList';
import { QuoteCard } from './QuoteCard';
import { ResponseActions } from './ResponseActions';
import type { StepProps } from './step-props';

interface ProductStepProps extends StepProps {
  products: SolutionProduct[];
  form: OfferForm;
  onAccept: (quote: Quote) => void;
}

export function ProductStep({
  detail: { credit },
  products,
  form,
  warnings,
  isSaving,
  onSave,
  onAccept,
}: ProductStepProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { quotes = [], ineligibleProducts = [] } = form.evaluation ?? {};

  function selectProduct(productId: string) {
    form.selectProduct(productId);
    Keyboard.dismiss();
  }

  function tryCapacity(productId: string, capacityCents: number) {
    selectProduct(productId);
    form.applyCapacity(capacityCents);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen>
      <StackHeader
        title={t('offer.title')}
        subtitle={t('offer.debt', {
          pastDue: formatMoney(credit.pastDueCents),
          balance: formatMoney(credit.balanceCents),
        })}
        leaveAction="close"
      />
      <ScreenContent ref={scrollRef} contentContainerStyle={isSaving && styles.saving}>
        <CapacityField form={form} />
        {warnings}
        {quotes.length > 0 ? (
          <Section title={t('offer.eligibleProducts')}>
            <View role="radiogroup" aria-label={t('offer.eligibleProducts')} style={styles.quotes}>
              {quotes.map((quote) => (
                <QuoteCard
                  key={quote.productId}
                  quote={quote}
                  productKind={products.find(({ id }) => id === quote.productId)?.kind}
                  isSelected={quote === form.selectedQuote}
                  onSelect={() => selectProduct(quote.productId)}
                />
              ))}
            </View>
          </Section>
        ) : (
          <NoQuoteState
            credit={credit}
            products={products}
            hasCapacity={form.capacityCents !== null}
          />
        )}
        {ineligibleProducts.length > 0 && (
          <OtherAmountList ineligibleProducts={ineligibleProducts} onTry={tryCapacity} />
        )}
      </ScreenContent>
      <ScreenFooter>
        <ResponseActions
          credit={credit}
          form={form}
          isSaving={isSaving}
          onSave={onSave}
          onAccept={onAccept}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  quotes: { gap: spacing.md },
  // An edit made while Save waits for a fix would not be saved.
  saving: { pointerEvents: 'none' },
});
