import { formatMoney } from '@/lib/domain/money';

import { LOGGED_ERROR_PATTERN, test } from './support/fixtures';
import { OFF_SITE_POINT } from './support/scenario';

test('promise form', async ({ driver, page, scenario }) => {
  await driver.openCredit(scenario);
  await driver.pressButton('credit.actions.newProcedure');
  await driver.captureScreen('procedure-blank', 'procedure.outcome');

  await driver.selectRadio('terms.outcome.promise');
  await driver.pressButton('procedure.save');
  await driver.captureScreen('procedure-invalid', 'procedure.errors.promiseDate.required');

  await driver.pressButton('procedure.promiseDate');
  await driver.captureScreen('procedure-date-sheet', page.getByRole('dialog'));

  await driver.selectMonthStart('next');
  await driver.fillField('procedure.promiseAmount', formatMoney(scenario.amountCents));
  await driver.fillField('procedure.contactPerson', scenario.credit.borrowerName);
  await driver.fillField('procedure.notes', 'Pagará en sucursal el día de su quincena.');
  await driver.captureScreen('procedure-filled', 'procedure.outcome');

  await driver.pressButton('common.close');
  await driver.captureScreen('procedure-leave-sheet', 'procedure.leave.title');
});

test('draft', async ({ driver, page, scenario }) => {
  const visitCard = page.getByRole('button', { name: scenario.credit.borrowerName });

  await driver.openCredit(scenario);
  await driver.pressButton('credit.actions.newProcedure');
  await driver.selectRadio('terms.outcome.absent');
  await driver.pressButton('common.close');
  await driver.pressButton('procedure.leave.keepDraft');
  await driver.pressButton('common.back');
  await visitCard.scrollIntoViewIfNeeded();
  await driver.captureScreen('route-draft-mark', 'route.card.draft');

  await visitCard.click();
  await driver.setDevice({ position: OFF_SITE_POINT });
  await driver.pressButton('credit.actions.continueDraft');
  await driver.captureScreen('procedure-restored-off-site', 'procedure.draftRestored');

  await driver.setDevice({ isOnline: false });
  await driver.pressButton('procedure.save');
  await driver.captureToast('procedure-saved', 'procedure.saved');

  await driver.selectTab('credit.tabs.history');
  await driver.captureScreen('credit-history-unsynced', 'terms.outcome.absent');
});

test('saving', async ({ driver, scenario }) => {
  await driver.setDevice({ hasGpsSignal: false });
  await driver.openCredit(scenario);
  await driver.pressButton('credit.actions.newProcedure');
  await driver.selectRadio('terms.outcome.contact');
  await driver.pressButton('procedure.save');
  await driver.captureScreen('procedure-saving', 'location.chip.searching');
});

test.describe('at night, with a full disk', () => {
  test.use({ localHour: 22, expectedErrorPattern: LOGGED_ERROR_PATTERN });

  test('warnings', async ({ driver, scenario }) => {
    await driver.setDevice({ locationAccess: 'denied' });
    await driver.openCredit(scenario);
    await driver.pressButton('credit.actions.newProcedure');
    await driver.selectRadio('terms.outcome.contact');
    await driver.captureScreen('procedure-no-gps-after-hours', 'location.access.denied');

    await driver.setDevice({ isDiskFull: true });
    await driver.pressButton('procedure.save');
    await driver.captureToast('procedure-save-failed', 'common.saveError.storageFull');
  });
});
