export const common = {
  back: 'Volver',
  cancel: 'Cancelar',
  chooseDate: 'Elegir',
  clearSearch: 'Borrar búsqueda',
  close: 'Cerrar',
  loading: 'Cargando',
  openSettings: 'Abrir ajustes',
  retry: 'Reintentar',
  search: 'Buscar',
  today: 'Hoy',
  yesterday: 'Ayer',
  dateFormats: {
    full: 'D MMM YYYY',
    long: 'D [de] MMMM [de] YYYY',
    dayMonth: 'D MMM',
    weekdayShort: 'ddd D MMM',
    weekdayLong: 'dddd D [de] MMMM',
  },
  error: {
    title: 'Algo salió mal',
    message: 'Lo que ya guardaste sigue en este teléfono. Intenta de nuevo.',
  },
  saveError: {
    storageFull: 'No se guardó: el teléfono no tiene espacio. Libera un poco e intenta de nuevo.',
    unknown: 'No se pudo guardar. Intenta de nuevo.',
  },
};
