export const map = {
  title: 'Mapa',
  guarantee: 'Garantía',
  recenter: 'Centrar en mi ubicación',
  fitRoute: 'Ver toda la ruta',
  visitPin: 'Visita %{number}: %{name}, %{status}',
  guaranteePin: 'Garantía: %{description}',
  nextVisit: 'Siguiente visita',
  finished: { title: 'Ruta completa', message: 'No quedan visitas pendientes.' },
  closed: { title: 'Ruta cerrada', message: 'Solo puedes consultarla.' },
  unlocated: {
    count: { one: '1 visita sin coordenadas', other: '%{count} visitas sin coordenadas' },
    showList: 'Ver lista',
    title: 'Visitas sin coordenadas',
    subtitle: 'Aparecen en el mapa al ubicar al acreditado.',
  },
  unavailable: {
    title: 'Esta versión no incluye el mapa',
    message:
      'La ruta, el GPS y las distancias funcionan igual. Pide a tu empresa una versión con mapa.',
  },
};
