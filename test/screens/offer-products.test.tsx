import { fireEvent, screen } from '@testing-library/react-native';

import { buildProduct } from '../factories';
import { CAPACITY_LABEL, enterCapacity, renderOfferScreen } from '../offer-actions';
import { fillField, pressButton } from '../user-actions';

describe('the capacity', () => {
  it('is requested before any product is listed', async () => {
    await renderOfferScreen();

    expect(screen.getByText('Empieza por el monto')).toBeOnTheScreen();
  });

  it('is formatted when the field loses focus', async () => {
    await renderOfferScreen();

    await fillField(CAPACITY_LABEL, '1500,5');
    await fireEvent(screen.getByLabelText(CAPACITY_LABEL), 'blur');

    expect(screen.getByLabelText(CAPACITY_LABEL)).toHaveDisplayValue('$1,500.50');
  });

  it.each([
    ['0', 'El monto debe ser mayor que cero.'],
    ['1.500', 'Usa el punto solo para los centavos, como en 1,500.50.'],
    ['1000000000', 'El monto no puede pasar de $999,999,999.99.'],
  ])('is rejected when it is %s', async (text, expectedMessage) => {
    await renderOfferScreen();

    await enterCapacity(text);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });
});

describe('eligible products', () => {
  it('show their payment, term and total', async () => {
    await renderOfferScreen({ visit: { credit: { pastDueCents: 600_000 } } });

    await enterCapacity('1000');

    expect(screen.getByRole('radio', { name: /Ponte al corriente/ })).toHaveTextContent(
      /\$1,000\.00.*al mes, por 6 meses.*Total a pagar.*\$6,000\.00/,
    );
  });

  it('need a selection when there are several', async () => {
    await renderOfferScreen();

    await enterCapacity('2000');

    expect(screen.getByRole('button', { name: 'Elige un producto' })).toBeDisabled();
  });

  it('explain a plan that applies as a restructure', async () => {
    await renderOfferScreen();

    await enterCapacity('5000');

    expect(screen.getByRole('radio', { name: /Ponte al corriente/ })).toHaveTextContent(
      /Aplica como reestructura/,
    );
  });

  it('say by how much a capped settlement exceeds the capacity', async () => {
    await renderOfferScreen({
      visit: { credit: { balanceCents: 1_200_000 } },
      products: [
        buildProduct({ kind: 'settlement_discount', maxDiscountPct: 50, maxTermMonths: 3 }),
      ],
    });

    await enterCapacity('500');

    expect(screen.getByText(/el pago supera en \$1,500\.00/)).toBeOnTheScreen();
  });
});

describe('products that do not qualify', () => {
  it('are tried at their nearest amount with a tap', async () => {
    await renderOfferScreen();
    await enterCapacity('100');

    await pressButton(/Aplica con \$1,343\.06 al mes/);

    expect(screen.getByLabelText(CAPACITY_LABEL)).toHaveDisplayValue('$1,343.06');
    expect(screen.getByRole('radio', { name: /Reestructura a 36 meses/ })).toBeChecked();
  });

  it('say so when no amount would qualify', async () => {
    await renderOfferScreen({ visit: { credit: { balanceCents: 900_000 } } });

    await enterCapacity('1000');

    expect(screen.getByText(/^No aplica con ningún monto.*\$500\.00/)).toBeOnTheScreen();
  });
});

it('says that there are no products without a catalogue', async () => {
  await renderOfferScreen({ products: [] });

  expect(screen.getByText('No hay productos para este crédito')).toBeOnTheScreen();
});

it('says that there is nothing to offer without a balance', async () => {
  await renderOfferScreen({ visit: { credit: { balanceCents: 0, pastDueCents: 0 } } });

  expect(screen.getByText('Este crédito no tiene saldo')).toBeOnTheScreen();
});
