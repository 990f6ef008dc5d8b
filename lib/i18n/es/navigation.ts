export const navigation = {
  tabs: {
    route: 'Ruta',
    map: 'Mapa',
    sync: 'Envíos',
    team: 'Equipo',
    review: 'Revisión',
    profile: 'Perfil',
  },
  notFound: {
    title: 'Esta pantalla no existe',
    message: 'El enlace que abriste está incompleto o ya no es válido.',
    goHome: 'Ir al inicio',
  },
};
