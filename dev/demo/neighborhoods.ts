import type { GeoPoint } from '@/lib/domain/distance';

/** A colonia of Mexico City. */
export interface Neighborhood {
  name: string;
  borough: string;
  postalCode: string;
  center: GeoPoint;
  streets: string[];
}

export const NEIGHBORHOODS = {
  narvarte: {
    name: 'Narvarte',
    borough: 'Benito Juárez',
    postalCode: '03020',
    center: { lat: 19.3935, lng: -99.154 },
    streets: ['Pitágoras', 'Uxmal', 'Petén', 'Zempoala', 'Tajín', 'Xochicalco'],
  },
  alamos: {
    name: 'Álamos',
    borough: 'Benito Juárez',
    postalCode: '03400',
    center: { lat: 19.3985, lng: -99.1425 },
    streets: ['Bolívar', 'Isabel la Católica', 'Galicia', 'Castilla', 'Andalucía'],
  },
  delValle: {
    name: 'Del Valle',
    borough: 'Benito Juárez',
    postalCode: '03100',
    center: { lat: 19.386, lng: -99.166 },
    streets: ['San Francisco', 'Adolfo Prieto', 'Amores', 'Gabriel Mancera', 'Patricio Sanz'],
  },
  portales: {
    name: 'Portales',
    borough: 'Benito Juárez',
    postalCode: '03300',
    center: { lat: 19.3685, lng: -99.15 },
    streets: ['Bélgica', 'Rumania', 'Alhambra', 'Odesa', 'Canarias', 'Antillas'],
  },
  nativitas: {
    name: 'Nativitas',
    borough: 'Benito Juárez',
    postalCode: '03500',
    center: { lat: 19.3815, lng: -99.1365 },
    streets: ['Don Juan', 'Don Luis', 'Justina', 'Virginia', 'Elisa'],
  },
  romaSur: {
    name: 'Roma Sur',
    borough: 'Cuauhtémoc',
    postalCode: '06760',
    center: { lat: 19.406, lng: -99.163 },
    streets: ['Manzanillo', 'Medellín', 'Monterrey', 'Tonalá', 'Jalapa'],
  },
  doctores: {
    name: 'Doctores',
    borough: 'Cuauhtémoc',
    postalCode: '06720',
    center: { lat: 19.4165, lng: -99.149 },
    streets: ['Dr. Lucio', 'Dr. Jiménez', 'Dr. Vértiz', 'Dr. Andrade', 'Dr. Barragán'],
  },
  santoDomingo: {
    name: 'Pedregal de Santo Domingo',
    borough: 'Coyoacán',
    postalCode: '04369',
    center: { lat: 19.3275, lng: -99.167 },
    streets: ['Papalotl', 'Ahuanusco', 'Coyamel', 'Amatl', 'Zihuatlán'],
  },
  ajusco: {
    name: 'Ajusco',
    borough: 'Coyoacán',
    postalCode: '04300',
    center: { lat: 19.323, lng: -99.156 },
    streets: ['Nahuatlacas', 'Mixtecas', 'Zapotecas', 'Toltecas', 'Totonacas'],
  },
  santaMaria: {
    name: 'Santa María la Ribera',
    borough: 'Cuauhtémoc',
    postalCode: '06400',
    center: { lat: 19.449, lng: -99.158 },
    streets: ['Fresno', 'Naranjo', 'Sabino', 'Jaime Torres Bodet', 'Dr. Atl'],
  },
  claveria: {
    name: 'Clavería',
    borough: 'Azcapotzalco',
    postalCode: '02080',
    center: { lat: 19.466, lng: -99.183 },
    streets: ['Nilo', 'Egipto', 'Tebas', 'Palestina', 'Heliópolis'],
  },
  lindavista: {
    name: 'Lindavista',
    borough: 'Gustavo A. Madero',
    postalCode: '07300',
    center: { lat: 19.49, lng: -99.131 },
    streets: ['Matanzas', 'Cienfuegos', 'Pernambuco', 'Manizales', 'Riobamba'],
  },
  industrial: {
    name: 'Industrial',
    borough: 'Gustavo A. Madero',
    postalCode: '07800',
    center: { lat: 19.4755, lng: -99.1265 },
    streets: ['Necaxa', 'Euzkaro', 'Fortuna', 'Excélsior', 'La Corona'],
  },
} satisfies Record<string, Neighborhood>;
