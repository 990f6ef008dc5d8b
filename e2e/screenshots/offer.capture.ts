import { PAYMENT_PLAN } from '@/dev/demo/company';
import { formatMoney } from '@/lib/domain/money';

import { test } from './support/fixtures';

test.beforeEach(async ({ driver, scenario }) => {
  await driver.openCredit(scenario);
  await driver.pressButton('credit.actions.offerSolution');
});

test('no solution', async ({ driver }) => {
  await driver.captureScreen('offer-blank', 'offer.empty.noCapacity.title');

  await driver.fillField('offer.capacity', '0');
  await driver.captureScreen('offer-invalid', 'procedure.amountErrors.not_positive');

  await driver.fillField('offer.capacity', '100');
  await driver.captureScreen('offer-no-product', 'offer.empty.noEligibleProduct.title');
  await driver.captureScrollEnd('offer-no-product-end');

  await driver.pressButton('common.close');
  await driver.captureScreen('offer-leave-sheet', 'offer.leave.message');
});

test('agreement', async ({ driver, page, scenario }) => {
  const pad = page.getByRole('img', { name: driver.t('agreement.signature.pad') });

  await driver.fillField('offer.capacity', formatMoney(scenario.amountCents));
  await page.getByRole('radio', { name: PAYMENT_PLAN.name }).click();
  await driver.selectRadio('terms.offerResponse.accepted');
  await driver.captureScreen('offer-products', 'offer.continueToAgreement');
  await driver.captureScrollEnd('offer-products-end');

  await driver.pressButton('offer.continueToAgreement');
  await driver.captureScreen('agreement-terms', 'agreement.schedule.title');

  await driver.pressButton('agreement.signature.sign');
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 90 }, targetPosition: { x: 240, y: 30 } });
  await driver.captureScreen('agreement-signature-sheet', pad);

  await driver.pressButton('agreement.signature.done');
  await driver.pressButton('common.back');
  await driver.captureScreen('agreement-change-sheet', 'agreement.discardSignature.title');

  await driver.pressButton('common.cancel');
  await driver.pressButton('agreement.save');
  await driver.captureToast('agreement-saved', 'offer.saved');
  await driver.captureScreen('agreement-document', 'agreement.share');
  await driver.captureScrollEnd('agreement-document-end');

  await driver.pressButton('common.back');
  await driver.captureScreen('credit-info-agreement', 'credit.agreement.open');

  await driver.selectTab('credit.tabs.history');
  await driver.captureScreen('credit-history-agreement', 'credit.offer.openAgreement');
});
