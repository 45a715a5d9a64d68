import type { home as english } from '../en/home';

export const home: typeof english = {
  title: 'Inicio',
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  toGo: 'por hacer',
  more: 'Más',
  followUps: 'Seguimientos pendientes',
  openVisit: { inProgress: 'Visita en curso', stale: 'Visita sin cerrar' },
  visits: {
    label: 'Visitas hoy',
    progress: '{{done}} de {{total}}',
    title: 'Visitas para hoy',
    openPlan: 'Abrir plan',
    noPlan: 'Sin plan para hoy',
    unplanned: 'Fuera del plan',
    nextStop: 'Próxima parada',
    empty: 'No hay visitas planificadas hoy',
  },
  calls: {
    label: 'Llamadas',
    orders_one: 'pedido',
    orders_other: 'pedidos',
    title: 'Llamadas para hoy',
    openList: 'Abrir lista',
  },
  team: {
    title: 'Equipo, últimos 30 días',
    open: 'Ver paneles',
  },
  quickActions: {
    title: 'Acciones rápidas',
    addStops: 'Añadir paradas para hoy',
    findAccount: 'Buscar una cuenta para visitar o llamar',
  },
  setup: {
    title: 'Configura Caskline',
    hide: 'Ocultar esta lista',
    markets: { title: 'Añade tus mercados', message: 'Las ciudades o territorios donde vendes.' },
    accounts: {
      title: 'Añade tus cuentas',
      message: 'Importa una hoja de cálculo o añádelas una a una.',
    },
    products: {
      title: 'Añade tus productos',
      message: 'Tus marcas y las de la competencia que sigues.',
    },
    sales: {
      title: 'Importa tus ventas',
      message: 'El archivo de un distribuidor llena paneles e ideas.',
    },
    team: { title: 'Invita a tu equipo', message: 'Cada persona recibe un rol y sus mercados.' },
  },
};
