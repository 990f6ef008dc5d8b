import moment from 'moment';
import 'moment/locale/es';

// Moment's Spanish abbreviations end in a period ("vie. 15 ene."), which the app does not show.
moment.updateLocale('es', {
  monthsShort: ['ene', 'feb', 'mar', 'abr', 'may', 'jun', 'jul', 'ago', 'sep', 'oct', 'nov', 'dic'],
  weekdaysShort: ['dom', 'lun', 'mar', 'mié', 'jue', 'vie', 'sáb'],
});

// Loading or updating a locale also makes it the default of every other `moment()` call.
moment.locale('en');
